import { earlier, monthsOf, spanOf, type Day } from '@/libs/days';
import type { Money } from '@/libs/money';
import { fixedCost } from '../balance';
import { isFlagged } from '../entry';
import { isFixed, priceHistory } from '../price';
import type { LogEntry, Service } from '../records';

/** What a change does, counted over only the days and fixed months that it touches. */
export type Impact = {
  added: number;
  changed: number;
  removed: number;
  /** Months up to this one whose fixed charge differs. */
  months: number;
  overridesLost: number;
  /** Manual entries that are kept although their days stop being active. */
  flagged: number;
  costBefore: Money;
  costAfter: Money;
  /** The part of the difference that falls on or before today. */
  owedChange: Money;
  /** Whether anything that was already on record costs something else, or goes. */
  altersCost: boolean;
};

const noImpact = (): Impact => ({
  added: 0,
  changed: 0,
  removed: 0,
  months: 0,
  overridesLost: 0,
  flagged: 0,
  costBefore: 0,
  costAfter: 0,
  owedChange: 0,
  altersCost: false,
});

function countCost(impact: Impact, before: Money, after: Money, owedNow: boolean): void {
  impact.costBefore += before;
  impact.costAfter += after;
  if (owedNow) impact.owedChange += after - before;
}

function countFixedMonths(impact: Impact, before: Service | null, after: Service, today: Day): void {
  if (![before ?? after, after].flatMap(priceHistory).some(isFixed)) return;
  // A fixed rate is owed from the 1st, even when the service starts later this month.
  const from = earlier(today, earlier(before?.startDate ?? today, after.startDate));
  for (const span of monthsOf({ from, to: today }).map(spanOf)) {
    const was = before ? fixedCost(before, span) : 0;
    const is = fixedCost(after, span);
    if (was === is) continue;
    impact.months++;
    impact.altersCost = true;
    countCost(impact, was, is, true);
  }
}

export function impactOf(
  before: { service: Service; entries: LogEntry[] } | null,
  { service, write, remove }: { service: Service; write: LogEntry[]; remove: LogEntry[] },
  today: Day,
): Impact {
  const impact = noImpact();
  const standing = new Map(before?.entries.map((entry) => [entry.date, entry]));

  for (const entry of write) {
    const old = standing.get(entry.date);
    const lostOverride = old !== undefined && old.amountOverridden && !entry.amountOverridden;
    const costDiffers = old !== undefined && (old.amount !== entry.amount || lostOverride);
    if (!old) impact.added++;
    else if (costDiffers || old.status !== entry.status) impact.changed++;
    else continue;
    if (lostOverride) impact.overridesLost++;
    if (costDiffers) impact.altersCost = true;
    countCost(impact, old?.amount ?? 0, entry.amount, entry.date <= today);
  }
  for (const entry of remove) {
    impact.removed++;
    impact.altersCost = true;
    countCost(impact, entry.amount, 0, entry.date <= today);
  }
  if (before) {
    const newlyFlagged = (entry: LogEntry): boolean =>
      isFlagged(service, entry) && !isFlagged(before.service, entry);
    impact.flagged = before.entries.filter(newlyFlagged).length;
  }
  countFixedMonths(impact, before?.service ?? null, service, today);
  return impact;
}

/** The impact of one change made to several services. */
export function combinedImpact(impacts: Impact[]): Impact {
  const sum = noImpact();
  for (const { altersCost, ...counts } of impacts) {
    sum.altersCost ||= altersCost;
    for (const key of Object.keys(counts) as (keyof typeof counts)[]) sum[key] += counts[key];
  }
  return sum;
}
