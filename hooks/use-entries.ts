import type { UseQueryResult } from '@tanstack/react-query';
import { readCalendar, type CalendarView } from '@/actions/views/calendar';
import { readDay, readToday, type DayRow, type TodayView } from '@/actions/views/day';
import type { Day, Month } from '@/libs/days';
import { useRecords, useSnapshot } from './use-records';
import { useToday } from './use-today';

export function useTodayView(): UseQueryResult<TodayView> {
  const today = useToday();
  return useRecords(['today', today], (records) => readToday(records, today));
}

export const useDayRows = (date: Day): UseQueryResult<DayRow[]> =>
  useRecords(['day', date], (records) => readDay(records, date));

export const useDayRowAtOpening = (serviceId: string, date: Day): UseQueryResult<DayRow | null> =>
  useSnapshot(['day', serviceId, date], async (records) => {
    return (await readDay(records, date)).find((row) => row.service.id === serviceId) ?? null;
  });

export function useCalendar(month: Month): UseQueryResult<CalendarView> {
  const today = useToday();
  return useRecords(['calendar', month, today], (records) => readCalendar(records, month, today));
}
