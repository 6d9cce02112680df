import type { RecordReads } from '@/db/repository';
import { shiftDay, spanOf, type Day, type Month } from '@/libs/days';
import type { Money } from '@/libs/money';
import { through, type Totals } from '@/rules/balance';
import { isFlagged } from '@/rules/entry';
import type { Service, Subtask } from '@/rules/records';
import { statementOf, type Statement } from '@/rules/statement';
import { readTotals } from './balances';
import { calendarDays, type CalendarDays } from './calendar';

export type ServiceMonth = {
  service: Service;
  subtasks: Subtask[];
  month: Month;
  days: CalendarDays;
  /** Days of this month with a manual entry although the service was not active. */
  flagged: Day[];
  totals: Totals;
  statement: Statement;
  owed: Money;
  /** The cost through the month's end less all payments to date. */
  open: Money;
  settledLater: boolean;
};

export async function readServiceMonth(
  records: RecordReads,
  serviceId: string,
  month: Month,
  today: Day,
): Promise<ServiceMonth | null> {
  const service = await records.getService(serviceId);
  if (!service) return null;
  const span = spanOf(month);
  const entries = await records.logsInRange(span.from, span.to, serviceId);
  const payments = await records.paymentsInRange(span.from, span.to, serviceId);
  const before = await readTotals(records, service, through(shiftDay(span.from, -1)));
  const totals = await readTotals(records, service, span);
  const toDate = await readTotals(records, service, through(today));

  const statement = statementOf(service, month, { broughtForward: before.balance, entries, payments });
  const open = before.cost + totals.cost - toDate.paid;
  return {
    service,
    subtasks: await records.listSubtasks(serviceId),
    month,
    days: calendarDays(month, today, { services: [service], entries, notes: [] }),
    flagged: entries.filter((entry) => isFlagged(service, entry)).map((entry) => entry.date),
    totals,
    statement,
    owed: toDate.balance,
    open,
    settledLater: statement.closing > 0 && open <= 0,
  };
}
