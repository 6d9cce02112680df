import { shiftDay, type Day, type Span } from '@/libs/days';
import { loggedThrough, missingEntries } from '../catch-up';
import { automaticEntry, repriced } from '../entry';
import { samePrice, type PriceChange } from '../price';
import type { LogEntry, Moment, Service } from '../records';
import { isActive, logsItself, scheduledDates } from '../schedule';
import { impactOf, type Impact } from './impact';

/** A service with its entries, before a change. */
export type ServiceHistory = { service: Service; entries: LogEntry[] };

/** Past days that only the householder knows about: did the service run, or should they be logged? */
export type Gap = Span & { kind: 'ran' | 'unlogged' };

export type ServiceChange = {
  service: Service;
  write: LogEntry[];
  remove: LogEntry[];
  impact: Impact;
  /** Whether the householder must agree to the impact first. */
  asks: boolean;
  gap: Gap | null;
};

type Intent = {
  service: Service;
  reprices?: PriceChange['reprices'];
  /** Spans whose empty scheduled days get entries, if the service logs itself. */
  fill?: Span[];
};

function entryUnder({ service, reprices }: Intent, entry: LogEntry, { now }: Moment): LogEntry | null {
  if (entry.source === 'auto' && !isActive(service, entry.date)) return null;
  const priced = reprices?.(entry) && !samePrice(entry, service) ? repriced(entry, service, now) : entry;
  if (priced.source === 'manual') return priced;
  const automatic = automaticEntry(service, entry.date, priced.autoQty ?? service.defaultQty, priced, now);
  return automatic.status === priced.status ? priced : automatic;
}

/**
 * After travel west, auto-log has already passed tomorrow. A day like that which the change makes active cannot be
 * filled yet, so auto-log is set back to log it when it comes.
 */
function awaitingReopenedDays(old: Service, service: Service, today: Day): Service {
  const ahead = scheduledDates(service, shiftDay(today, 1), service.lastAutoLogDate ?? today);
  const reopened = ahead.find((day) => !isActive(old, day));
  return reopened ? { ...service, lastAutoLogDate: shiftDay(reopened, -1) } : service;
}

/**
 * Brings the entries in line with the changed service: prices, active days and away ranges first, then the fills.
 * Every change to a service ends here. `before` is null for a new one.
 */
export function applyChange(before: ServiceHistory | null, intent: Intent, moment: Moment): ServiceChange {
  const entries = before?.entries ?? [];
  const remove: LogEntry[] = [];
  let write: LogEntry[] = [];
  for (const entry of entries) {
    const next = entryUnder(intent, entry, moment);
    if (next === null) remove.push(entry);
    else if (next !== entry) write.push(next);
  }

  let { service } = intent;
  if (intent.fill && logsItself(service)) {
    const spans = [...intent.fill, { from: moment.today, to: moment.today }];
    write = write.concat(missingEntries(service, spans, new Set(entries.map((entry) => entry.id)), moment));
    service = loggedThrough(
      before ? awaitingReopenedDays(before.service, service, moment.today) : service,
      moment.today,
    );
  }

  const impact = impactOf(before, { service, write, remove }, moment.today);
  return { service, write, remove, impact, asks: before !== null && impact.altersCost, gap: null };
}
