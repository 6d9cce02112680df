import type { Records } from '@/db/repository';
import { earlier } from '@/libs/days';
import { catchUp, daysAdded, firstUnloggedDay, isBehind } from '@/rules/catch-up';
import type { LogEntry, Moment } from '@/rules/records';
import type { ActionContext } from './context';

async function logMissedDays(records: Records, moment: Moment): Promise<LogEntry[]> {
  const behind = (await records.listServices(false)).filter((service) => isBehind(service, moment.today));
  if (behind.length === 0) return [];
  const from = behind.map(firstUnloggedDay).reduce(earlier);
  const { services, entries } = catchUp(behind, await records.logsInRange(from, moment.today), moment);
  for (const service of services) await records.saveService(service);
  await records.changeLogs(entries, []);
  return entries;
}

/**
 * Runs `work` on records that are logged through today, and commits both together. A change can then never reach
 * days that were merely waiting for the app to be opened.
 */
export async function afterCatchUp<T>(
  context: ActionContext,
  work: (records: Records) => Promise<T>,
): Promise<T> {
  const { entries, result } = await context.repository.transact(async (records) => ({
    entries: await logMissedDays(records, context),
    result: await work(records),
  }));
  const added = daysAdded(entries, context.today);
  if (added) context.onDaysAdded?.(added);
  return result;
}

/** Logs every scheduled day up to `context.today` that auto-log has not reached, in one commit. */
export const runAutoLog = (context: ActionContext): Promise<void> =>
  afterCatchUp(context, async () => undefined);
