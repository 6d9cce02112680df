import { compareDays, spanOf, type Day, type Month } from '@/libs/days';
import { groupBy, sumOf } from '@/libs/lists';
import type { Money, Quantity } from '@/libs/money';
import { fixedCost } from './balance';
import { priceOf } from './price';
import type { LogEntry, Payment, Price, Service } from './records';

/** `amount` is what the line adds to the balance. */
export type StatementLine = { amount: Money } & (
  | { kind: 'broughtForward' }
  | { kind: 'fixedRate' }
  | { kind: 'likeDays'; days: number; qty: Quantity; price: Price }
  | { kind: 'skipped'; days: number }
  | { kind: 'override'; date: Day }
  | { kind: 'payment'; date: Day }
);

export type Statement = { lines: StatementLine[]; closing: Money };

const likeness = (entry: LogEntry): string =>
  ({
    perUnit: `${entry.qty} at ${entry.rate}`,
    perVisit: `visit at ${entry.rate}`,
    fixedMonthly: 'attended',
  })[entry.billingMode];

function likeDayLines(entries: LogEntry[]): StatementLine[] {
  return [...groupBy(entries, likeness).values()].flatMap((alike): StatementLine[] => {
    const [first] = alike;
    if (!first) return [];

    const amount = sumOf(alike, (entry) => entry.amount);
    return [{ kind: 'likeDays', days: alike.length, qty: first.qty, price: priceOf(first), amount }];
  });
}

/** `entries`, in order of date, and `payments` are the service's in that month. */
export function statementOf(
  service: Service,
  month: Month,
  { broughtForward, entries, payments }: { broughtForward: Money; entries: LogEntry[]; payments: Payment[] },
): Statement {
  const skipped = entries.filter((entry) => entry.status === 'skipped').length;
  const fixed = fixedCost(service, spanOf(month));

  const lines: StatementLine[] = [{ kind: 'broughtForward', amount: broughtForward }];
  lines.push(
    ...likeDayLines(entries.filter((entry) => entry.status !== 'skipped' && !entry.amountOverridden)),
  );
  if (skipped > 0) lines.push({ kind: 'skipped', days: skipped, amount: 0 });
  for (const { date, amount, amountOverridden } of entries) {
    if (amountOverridden) lines.push({ kind: 'override', date, amount });
  }
  if (fixed > 0) lines.push({ kind: 'fixedRate', amount: fixed });
  for (const { paidOn, amount } of [...payments].sort((a, b) => compareDays(a.paidOn, b.paidOn))) {
    lines.push({ kind: 'payment', date: paidOn, amount: -amount });
  }
  return { lines, closing: sumOf(lines, (line) => line.amount) };
}
