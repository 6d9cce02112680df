export { DaySheet as default } from '@/components/calendar/day-sheet';
