import { earlier, later, shiftDay, type Day, type Span } from '@/libs/days';
import { sumOf } from '@/libs/lists';
import type { Money } from '@/libs/money';
import { automaticEntry } from './entry';
import { priceForNewEntry } from './price';
import { entryId, type LogEntry, type Moment, type Service } from './records';
import { logsItself, scheduledDates } from './schedule';

export const firstUnloggedDay = ({ startDate, lastAutoLogDate }: Service): Day =>
  lastAutoLogDate === null ? startDate : later(startDate, shiftDay(lastAutoLogDate, 1));

export const isBehind = (service: Service, today: Day): boolean =>
  logsItself(service) && (service.lastAutoLogDate === null || service.lastAutoLogDate < today);

/** Records that auto-log has reached today. The date never moves backwards. */
export const loggedThrough = (service: Service, today: Day): Service =>
  isBehind(service, today) ? { ...service, lastAutoLogDate: today } : service;

/** Automatic entries for the scheduled days of the spans, up to today, whose ids are not `taken`. */
export function missingEntries(
  service: Service,
  spans: Span[],
  taken: ReadonlySet<string>,
  { today, now }: Moment,
): LogEntry[] {
  const dates = new Set(spans.flatMap((span) => scheduledDates(service, span.from, earlier(span.to, today))));
  return [...dates]
    .filter((date) => !taken.has(entryId(service.id, date)))
    .map((date) => automaticEntry(service, date, service.defaultQty, priceForNewEntry(service, date), now));
}

export type CatchUp = { services: Service[]; entries: LogEntry[] };

/** `existing` must hold the entries from each service's first unlogged day on. */
export function catchUp(behind: Service[], existing: LogEntry[], moment: Moment): CatchUp {
  const taken = new Set(existing.map((entry) => entry.id));
  return {
    services: behind.map((service) => loggedThrough(service, moment.today)),
    entries: behind.flatMap((service) =>
      missingEntries(service, [{ from: firstUnloggedDay(service), to: moment.today }], taken, moment),
    ),
  };
}

export type DaysAdded = { days: number; cost: Money };

/** What to tell the householder. A run that logged only today is routine and says nothing. */
export function daysAdded(entries: LogEntry[], today: Day): DaysAdded | null {
  if (entries.every((entry) => entry.date === today)) return null;
  return {
    days: new Set(entries.map((entry) => entry.date)).size,
    cost: sumOf(entries, (entry) => entry.amount),
  };
}
