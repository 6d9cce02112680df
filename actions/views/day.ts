import type { RecordReads } from '@/db/repository';
import type { Day } from '@/libs/days';
import { groupBy, sumOf } from '@/libs/lists';
import type { Money } from '@/libs/money';
import type { ServiceDay } from '@/rules/entry';
import type { Subtask } from '@/rules/records';
import { isScheduled } from '@/rules/schedule';
import { readRewind } from '../clock';

export type DayRow = ServiceDay & { subtasks: Subtask[]; due: boolean };

/** A row for every service, with or without an entry. */
export async function readDay(records: RecordReads, date: Day): Promise<DayRow[]> {
  const entries = new Map((await records.logsInRange(date, date)).map((entry) => [entry.serviceId, entry]));
  const subtasks = groupBy(await records.listSubtasks(), (subtask) => subtask.serviceId);
  return (await records.listServices(true)).map((service) => ({
    service,
    date,
    entry: entries.get(service.id) ?? null,
    subtasks: subtasks.get(service.id) ?? [],
    due: !service.archived && isScheduled(service, date),
  }));
}

export const readNote = async (records: RecordReads, date: Day): Promise<string> =>
  (await records.notesInRange(date, date))[0]?.text ?? '';

/** The phone's date went back. `canRewind` is false when every service was saved on the later date. */
export type ClockNotice = { entries: number; cost: Money; canRewind: boolean };

export type TodayView = { rows: DayRow[]; clockNotice: ClockNotice | null };

export async function readToday(records: RecordReads, today: Day): Promise<TodayView> {
  const rewind = await readRewind(records, today);
  return {
    rows: await readDay(records, today),
    clockNotice: rewind && {
      entries: rewind.remove.length,
      cost: sumOf(rewind.remove, (entry) => entry.amount),
      canRewind: rewind.services.length > 0,
    },
  };
}
