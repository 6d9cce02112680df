export { AwaySheet as default } from '@/components/away/away-sheet';
