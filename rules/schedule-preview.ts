import { later, monthOf, shiftDay, shiftDayByMonths, spanOf, type Day } from '@/libs/days';
import type { LogEntry, Schedule } from './records';
import { activeSpans, isActive, scheduledDates } from './schedule';

const DATES_SHOWN = 3;

export type SchedulePreview = {
  nextDates: Day[];
  /** For a monthly service that would not get exactly one entry this month, how many it would get. */
  oddCountThisMonth: number | null;
};

/** `saved` is the schedule before this edit, with its entries of this month; null for a new service. */
export function previewSchedule(
  schedule: Schedule,
  saved: { schedule: Schedule; entries: LogEntry[] } | null,
  today: Day,
): SchedulePreview {
  const firstOpenDay = saved?.entries.some((entry) => entry.date === today) ? shiftDay(today, 1) : today;
  const active = activeSpans(schedule);
  const nextDates = active
    .flatMap((span) => {
      const from = later(span.from, firstOpenDay);
      return scheduledDates({ ...schedule, endDate: span.to }, from, shiftDayByMonths(from, DATES_SHOWN + 1));
    })
    .slice(0, DATES_SHOWN);

  const month = spanOf(monthOf(today));
  const runsThisMonth = active.some((span) => span.from <= month.to && span.to >= month.from);
  if (schedule.frequency !== 'monthly' || !runsThisMonth) return { nextDates, oddCountThisMonth: null };

  const kept = (saved?.entries ?? []).filter((entry) =>
    entry.source === 'manual' ? entry.status !== 'extra' : isActive(schedule, entry.date),
  );
  const stillToLog = scheduledDates(schedule, month.from, month.to).filter(
    (date) => date >= today || !saved || !isActive(saved.schedule, date),
  );
  const count = new Set([...kept.map((entry) => entry.date), ...stillToLog]).size;
  return { nextDates, oddCountThisMonth: count === 1 ? null : count };
}
