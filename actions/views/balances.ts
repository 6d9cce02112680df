import type { RecordReads } from '@/db/repository';
import type { Day, Span } from '@/libs/days';
import type { Money } from '@/libs/money';
import { through, totalsOf, type Totals } from '@/rules/balance';
import type { Service } from '@/rules/records';

export const readTotals = async (records: RecordReads, service: Service, span: Span): Promise<Totals> =>
  totalsOf(service, span, await records.talliesInRange(span.from, span.to));

export const readOwed = async (records: RecordReads, service: Service, today: Day): Promise<Money> =>
  (await readTotals(records, service, through(today))).balance;

export type ServiceTotals = Totals & { service: Service };

/** Every service, archived ones included. */
export async function readAllTotals(records: RecordReads, span: Span): Promise<ServiceTotals[]> {
  const tallies = await records.talliesInRange(span.from, span.to);
  return (await records.listServices(true)).map((service) => ({
    service,
    ...totalsOf(service, span, tallies),
  }));
}
