import type { RecordReads } from '@/db/repository';
import { monthsOf, overlap, shiftDayByMonths, spanOf, type Month, type Span } from '@/libs/days';
import { sumOf } from '@/libs/lists';
import type { Money } from '@/libs/money';
import { cutFixedMonths } from '@/rules/balance';
import { readAllTotals, type ServiceTotals } from './balances';

export type MonthCost = { month: Month; cost: Money };

export type Analysis = {
  span: Span;
  hasServices: boolean;
  cost: Money;
  paid: Money;
  balance: Money;
  /** Services with anything in the range, dearest first. */
  rows: ServiceTotals[];
  /** Empty unless the range is longer than a month. */
  trend: MonthCost[];
  /** Months that the range covers in part, and whose fixed rates count in full. */
  cutMonths: Month[];
};

export async function readAnalysis(records: RecordReads, span: Span): Promise<Analysis> {
  const all = await readAllTotals(records, span);
  const trend: MonthCost[] = [];
  if (span.to >= shiftDayByMonths(span.from, 1)) {
    for (const month of monthsOf(span)) {
      const totals = await readAllTotals(records, overlap(span, spanOf(month)));
      trend.push({ month, cost: sumOf(totals, (row) => row.cost) });
    }
  }
  return {
    span,
    hasServices: all.length > 0,
    cost: sumOf(all, (row) => row.cost),
    paid: sumOf(all, (row) => row.paid),
    balance: sumOf(all, (row) => row.balance),
    rows: all
      .filter((row) => row.cost !== 0 || row.paid > 0 || row.visits > 0)
      .sort((a, b) => b.cost - a.cost),
    trend,
    cutMonths: cutFixedMonths(
      all.map((row) => row.service),
      span,
    ),
  };
}
