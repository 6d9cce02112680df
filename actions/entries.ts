import type { RecordReads, Records } from '@/db/repository';
import type { Day } from '@/libs/days';
import { sameData, toggled } from '@/libs/lists';
import type { Quantity } from '@/libs/money';
import {
  attendedStatus,
  entryAfterReset,
  manualEntry,
  standingCorrection,
  type Correction,
  type ServiceDay,
} from '@/rules/entry';
import { checkEntry, readEntryForm, type EntryForm } from '@/rules/forms/entry-form';
import type { LogEntry } from '@/rules/records';
import { Refusal } from '@/rules/refusal';
import { afterCatchUp } from './auto-log';
import { requireService, type ActionContext } from './context';

export type EntryAddress = { serviceId: string; date: Day };

/** A change to one day, with what Undo needs to take it back. */
export type Undoable = { before: ServiceDay; after: LogEntry | null };

export async function readServiceDay(
  records: RecordReads,
  { serviceId, date }: EntryAddress,
): Promise<ServiceDay> {
  const service = await requireService(records, serviceId);
  const [entry = null] = await records.logsInRange(date, date, serviceId);
  return { service, date, entry };
}

async function replaceEntry(records: Records, old: LogEntry | null, next: LogEntry | null): Promise<void> {
  if (next === old) return;
  if (next) await records.upsertLog(next);
  else if (old) await records.changeLogs([], [old]);
}

function changeEntry(
  context: ActionContext,
  address: EntryAddress,
  next: (day: ServiceDay) => LogEntry | null,
): Promise<Undoable> {
  return afterCatchUp(context, async (records) => {
    const before = await readServiceDay(records, address);
    const after = next(before);
    await replaceEntry(records, before.entry, after);
    return { before, after };
  });
}

const correctEntry = (
  context: ActionContext,
  address: EntryAddress,
  correction: (day: ServiceDay) => Correction,
): Promise<Undoable> =>
  changeEntry(context, address, (day) =>
    checkEntry(manualEntry(day, correction(day), context.now), day, context.today),
  );

/** Day Log Edit's Save. */
export const saveEntry = (
  context: ActionContext,
  address: EntryAddress,
  form: EntryForm,
): Promise<Undoable> => correctEntry(context, address, (day) => readEntryForm(form, day, context));

/** One tap on Today. Each names the result and not a step, so that repeating it doubles nothing. */
export type QuickChange =
  | { kind: 'skip' }
  | { kind: 'attend' }
  | { kind: 'quantity'; qty: Quantity }
  | { kind: 'tick'; subtaskId: string; done: boolean };

export const changeQuickly = (
  context: ActionContext,
  address: EntryAddress,
  change: QuickChange,
): Promise<Undoable> =>
  correctEntry(context, address, (day) => {
    const standing = standingCorrection(day);
    const attended = standing.status === 'skipped' ? attendedStatus(day) : standing.status;
    switch (change.kind) {
      case 'skip':
        return { ...standing, status: 'skipped' };
      case 'attend':
        return { ...standing, status: attended };
      case 'quantity':
        return { ...standing, status: attended, qty: change.qty };
      case 'tick':
        return { ...standing, ticks: toggled(standing.ticks, change.subtaskId, change.done) };
    }
  });

export const resetEntry = (context: ActionContext, address: EntryAddress): Promise<Undoable> =>
  changeEntry(context, address, ({ service, entry }) =>
    entry?.source === 'manual' ? entryAfterReset(service, entry, context.now) : entry,
  );

/** Refused if the day or its service has changed since, as the old entry might no longer fit them. */
export function undoChange(context: ActionContext, { before, after }: Undoable): Promise<Undoable> {
  return changeEntry(context, { serviceId: before.service.id, date: before.date }, ({ service, entry }) => {
    if (sameData(entry, before.entry)) return entry;
    const sameService = sameData(
      { ...service, lastAutoLogDate: null },
      { ...before.service, lastAutoLogDate: null },
    );
    if (!sameService || !sameData(entry, after))
      throw new Refusal('Too late to undo: this has changed again since.');
    return before.entry;
  });
}
