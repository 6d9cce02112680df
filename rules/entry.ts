import { covers, type Day } from '@/libs/days';
import { ONE_UNIT, priceOfQuantity, type Money, type Quantity } from '@/libs/money';
import { isFixed, priceForNewEntry, priceOf } from './price';
import { entryId, type LogEntry, type Price, type Service, type Status, type Timestamp } from './records';
import { isActive, isScheduled, logsItself } from './schedule';

export function calculatedAmount(price: Price, status: Status, qty: Quantity): Money {
  if (status === 'skipped' || isFixed(price)) return 0;
  return price.billingMode === 'perUnit' ? priceOfQuantity(qty, price.rate) : price.rate;
}

/** Done, or skipped if the household is away on that day. */
export function automaticEntry(
  service: Service,
  date: Day,
  qty: Quantity,
  price: Price,
  now: Timestamp,
): LogEntry {
  const status = service.away.some((span) => covers(span, date)) ? 'skipped' : 'done';
  return {
    id: entryId(service.id, date),
    serviceId: service.id,
    date,
    status,
    qty: status === 'skipped' ? 0 : qty,
    amount: calculatedAmount(price, status, qty),
    amountOverridden: false,
    source: 'auto',
    billingMode: price.billingMode,
    rate: price.rate,
    autoQty: qty,
    ticks: [],
    updatedAt: now,
  };
}

/** One service on one day, whether or not it has an entry. */
export type ServiceDay = { service: Service; date: Day; entry: LogEntry | null };

/** What the householder says of a day. */
export type Correction = { status: Status; qty: Quantity; override: Money | null; ticks: string[] };

const usualQuantity = ({ service, entry }: Omit<ServiceDay, 'date'>): Quantity =>
  entry?.autoQty ?? service.defaultQty;

export const priceOfDay = ({ service, date, entry }: ServiceDay): Price =>
  entry ? priceOf(entry) : priceForNewEntry(service, date);

/** The status of a day on which the provider came. */
export const attendedStatus = ({ service, date, entry }: ServiceDay): Status =>
  (entry !== null && entry.autoQty !== null) || isScheduled(service, date) ? 'done' : 'extra';

/** Where a correction starts from. A skipped day offers its usual quantity again. */
export function standingCorrection(day: ServiceDay): Correction {
  const { entry } = day;
  return {
    status: entry?.status ?? attendedStatus(day),
    qty: entry && entry.status !== 'skipped' ? entry.qty : usualQuantity(day),
    override: entry?.amountOverridden ? entry.amount : null,
    ticks: entry?.ticks ?? [],
  };
}

export function manualEntry(day: ServiceDay, correction: Correction, now: Timestamp): LogEntry {
  const { status, qty } = correction;
  const price = priceOfDay(day);
  const override = status === 'skipped' ? null : correction.override;
  return {
    id: entryId(day.service.id, day.date),
    serviceId: day.service.id,
    date: day.date,
    status,
    qty: status === 'skipped' ? 0 : qty,
    amount: override ?? calculatedAmount(price, status, qty),
    amountOverridden: override !== null,
    source: 'manual',
    ...price,
    autoQty: day.entry?.autoQty ?? null,
    ticks: [...correction.ticks].sort(),
    updatedAt: now,
  };
}

/** What "Reset to schedule" leaves of a manual entry; null when it is removed. */
export function entryAfterReset(service: Service, entry: LogEntry, now: Timestamp): LogEntry | null {
  if (entry.autoQty !== null) {
    return isActive(service, entry.date)
      ? automaticEntry(service, entry.date, entry.autoQty, entry, now)
      : null;
  }
  const wouldBeLogged = logsItself(service) && isScheduled(service, entry.date);
  return wouldBeLogged && entry.status !== 'extra'
    ? automaticEntry(service, entry.date, service.defaultQty, entry, now)
    : null;
}

/** An override is dropped on the way to or from a fixed rate, where it meant something else. */
export function repriced(entry: LogEntry, price: Price, now: Timestamp): LogEntry {
  const amountOverridden = entry.amountOverridden && isFixed(entry) === isFixed(price);
  const amount = amountOverridden ? entry.amount : calculatedAmount(price, entry.status, entry.qty);
  return { ...entry, ...priceOf(price), amount, amountOverridden, updatedAt: now };
}

export type Mark = 'done' | 'skipped' | 'changed';

export function markOf(service: Service, entry: LogEntry): Mark {
  if (entry.status === 'skipped') return 'skipped';
  const differs =
    entry.status === 'extra' || entry.amountOverridden || entry.qty !== usualQuantity({ service, entry });
  return differs ? 'changed' : 'done';
}

export const isFlagged = (service: Service, entry: LogEntry): boolean =>
  entry.source === 'manual' && !isActive(service, entry.date);

/** What one tap on Today adds or takes: the largest round step that the usual quantity is made of. */
export function quantityStep(day: ServiceDay): Quantity {
  const usual = usualQuantity(day);
  return [ONE_UNIT, ONE_UNIT / 2, ONE_UNIT / 4, ONE_UNIT / 10].find((step) => usual % step === 0) ?? usual;
}
