import { BEGINNING, monthNumber, monthOf, spanOf, type Day, type Month, type Span } from '@/libs/days';
import type { Money, Quantity } from '@/libs/money';
import { isFixed, priceHistory } from './price';
import type { EntryFacts, Service } from './records';
import { activeSpans } from './schedule';

/** What a service's entries and payments add up to, before any fixed rate. */
export type Tally = { logged: Money; units: Quantity; visits: number; paid: Money };
/** By service id. */
export type Tallies = ReadonlyMap<string, Readonly<Tally>>;

export const emptyTally = (): Tally => ({ logged: 0, units: 0, visits: 0, paid: 0 });

/** Counts `days` entries that say the same. */
export function countEntries(tally: Tally, entry: EntryFacts, days: number): void {
  tally.logged += entry.amount * days;
  if (entry.status === 'skipped') return;
  tally.units += entry.qty * days;
  tally.visits += days;
}

export function addTally(tally: Tally, other: Tally): void {
  tally.logged += other.logged;
  tally.units += other.units;
  tally.visits += other.visits;
  tally.paid += other.paid;
}

/**
 * The fixed rates of the months that the span touches. A month is charged in full if it has an active day and
 * the price on its 1st is fixed. A fixed price always starts, and is replaced, on a 1st.
 */
export function fixedCost(service: Service, span: Span): Money {
  const prices = priceHistory(service);
  if (span.from > span.to || !prices.some(isFixed)) return 0;

  let cost = 0;
  let uncharged = monthNumber(span.from);
  for (const active of activeSpans(service)) {
    const first = Math.max(uncharged, monthNumber(active.from));
    const end = Math.min(monthNumber(span.to), monthNumber(active.to)) + 1;
    prices.forEach((price, index) => {
      const next = prices[index + 1];
      const months =
        Math.min(end, next ? monthNumber(next.from) : end) - Math.max(first, monthNumber(price.from));
      if (isFixed(price) && months > 0) cost += months * price.rate;
    });
    uncharged = Math.max(uncharged, end);
  }
  return cost;
}

/** The months at the ends of a span that it covers only in part, and that are charged a fixed rate all the same. */
export function cutFixedMonths(services: Service[], span: Span): Month[] {
  return [...new Set([monthOf(span.from), monthOf(span.to)])].filter((month) => {
    const whole = spanOf(month);
    return (
      (whole.from < span.from || whole.to > span.to) &&
      services.some((service) => fixedCost(service, whole) > 0)
    );
  });
}

/** A negative balance is an advance. */
export type Totals = { cost: Money; paid: Money; balance: Money; units: Quantity; visits: number };

/** `tallies` must be those of the same span. */
export function totalsOf(service: Service, span: Span, tallies: Tallies): Totals {
  const { logged, paid, units, visits } = tallies.get(service.id) ?? emptyTally();
  const cost = logged + fixedCost(service, span);
  return { cost, paid, balance: cost - paid, units, visits };
}

/** The span of a running balance. Through today, it gives what is owed. */
export const through = (day: Day): Span => ({ from: BEGINNING, to: day });
