import type { RecordReads } from '@/db/repository';
import { FOREVER, type Day } from '@/libs/days';
import { rewind, servicesAhead, type Rewind } from '@/rules/clock';
import type { ActionContext } from './context';

/** What can be taken back if the phone's date went back; null if it did not. */
export async function readRewind(records: RecordReads, today: Day): Promise<Rewind | null> {
  const ahead = servicesAhead(await records.listServices(true), today);
  return ahead.length === 0 ? null : rewind(ahead, await records.logsInRange(today, FOREVER), today);
}

export const removeFutureEntries = ({ repository, today }: ActionContext): Promise<void> =>
  repository.transact(async (records) => {
    const found = await readRewind(records, today);
    if (!found) return;
    for (const service of found.services) await records.saveService(service);
    await records.changeLogs([], found.remove);
  });
