import type { RecordReads } from '@/db/repository';
import { later, shiftDay, spanOf, type Day, type Month } from '@/libs/days';
import { markOf, type Mark } from '@/rules/entry';
import type { DayNote, LogEntry, Service } from '@/rules/records';
import { scheduledDates } from '@/rules/schedule';

export type CalendarDay = Record<Mark, number> & { toCome: boolean; hasNote: boolean };
/** Days with nothing to show are left out. */
export type CalendarDays = Partial<Record<Day, CalendarDay>>;

export function calendarDays(
  month: Month,
  today: Day,
  { services, entries, notes }: { services: Service[]; entries: LogEntry[]; notes: DayNote[] },
): CalendarDays {
  const days: CalendarDays = {};
  const on = (date: Day): CalendarDay =>
    (days[date] ??= { done: 0, skipped: 0, changed: 0, toCome: false, hasNote: false });
  const byId = new Map(services.map((service) => [service.id, service]));
  const { from, to } = spanOf(month);
  const firstToCome = later(from, shiftDay(today, 1));

  for (const entry of entries) {
    const service = byId.get(entry.serviceId);
    if (service) on(entry.date)[markOf(service, entry)]++;
  }
  for (const service of services)
    for (const date of scheduledDates(service, firstToCome, to)) on(date).toCome = true;
  for (const note of notes) on(note.date).hasNote = true;
  return days;
}

export type CalendarView = { month: Month; days: CalendarDays; hasServices: boolean };

export async function readCalendar(records: RecordReads, month: Month, today: Day): Promise<CalendarView> {
  const { from, to } = spanOf(month);
  const services = await records.listServices(true);
  const entries = await records.logsInRange(from, to);
  const notes = await records.notesInRange(from, to);
  return {
    month,
    days: calendarDays(month, today, { services, entries, notes }),
    hasServices: services.length > 0,
  };
}
