import { ALL_TIME, compareDays, covers, dayIn, dayOfMonth, monthOf, type Span } from '@/libs/days';
import { groupBy } from '@/libs/lists';
import { entryId, type EntryFacts, type LogEntry } from '@/rules/records';
import { LOGS, type LikeDays } from './collections';
import { rowsOf, type Documents } from './document-store';

const factsOf = (entry: EntryFacts): EntryFacts => ({
  serviceId: entry.serviceId,
  status: entry.status,
  qty: entry.qty,
  amount: entry.amount,
  amountOverridden: entry.amountOverridden,
  source: entry.source,
  billingMode: entry.billingMode,
  rate: entry.rate,
  autoQty: entry.autoQty,
  ticks: entry.ticks,
});

const likeness = (facts: EntryFacts): string => Object.values(factsOf(facts)).join();

function entriesOf(month: string, groups: readonly LikeDays[], span: Span): LogEntry[] {
  const entries: LogEntry[] = [];
  for (const { facts, days, updatedAt } of groups) {
    days.forEach((dayNumber, index) => {
      const date = dayIn(month, dayNumber);
      if (!covers(span, date)) return;
      entries.push({
        ...facts,
        id: entryId(facts.serviceId, date),
        date,
        updatedAt: updatedAt[index] as number,
      });
    });
  }
  return entries.sort((a, b) => compareDays(a.date, b.date));
}

/** Entries in order of date. */
export async function readLogs(documents: Documents, span: Span, serviceId?: string): Promise<LogEntry[]> {
  const months = await documents.read(LOGS, monthOf(span.from), monthOf(span.to));
  return months.flatMap(({ part, rows }) =>
    entriesOf(part, serviceId ? rows.filter((group) => group.facts.serviceId === serviceId) : rows, span),
  );
}

/** A month's groups with the days of `remove` taken out and the entries of `write` put in. */
function regrouped(groups: readonly LikeDays[], write: LogEntry[], remove: LogEntry[]): LikeDays[] {
  const leaving = new Map<string, Set<number>>();
  for (const { serviceId, date } of [...write, ...remove]) {
    leaving.set(serviceId, (leaving.get(serviceId) ?? new Set<number>()).add(dayOfMonth(date)));
  }

  const untouched: LikeDays[] = [];
  const touched = new Map<string, LikeDays>();
  const groupFor = (facts: EntryFacts): LikeDays => {
    const key = likeness(facts);
    const group = touched.get(key) ?? { facts: factsOf(facts), days: [], updatedAt: [] };
    touched.set(key, group);
    return group;
  };
  const add = (group: LikeDays, dayNumber: number, updatedAt: number): void => {
    group.days.push(dayNumber);
    group.updatedAt.push(updatedAt);
  };

  for (const old of groups) {
    const gone = leaving.get(old.facts.serviceId);
    if (!gone) {
      untouched.push(old);
      continue;
    }
    const group = groupFor(old.facts);
    old.days.forEach((dayNumber, index) => {
      if (!gone.has(dayNumber)) add(group, dayNumber, old.updatedAt[index] as number);
    });
  }
  for (const entry of write) add(groupFor(entry), dayOfMonth(entry.date), entry.updatedAt);
  return [...untouched, ...[...touched.values()].filter((group) => group.days.length > 0)];
}

export async function writeLogs(documents: Documents, write: LogEntry[], remove: LogEntry[]): Promise<void> {
  const byMonth = (entries: LogEntry[]): Map<string, LogEntry[]> =>
    groupBy(entries, (entry) => monthOf(entry.date));
  const writes = byMonth(write);
  const removals = byMonth(remove);
  for (const month of new Set([...writes.keys(), ...removals.keys()])) {
    const groups = await rowsOf(documents, LOGS, month);
    documents.write(LOGS, month, regrouped(groups, writes.get(month) ?? [], removals.get(month) ?? []));
  }
}

export async function removeTicks(
  documents: Documents,
  serviceId: string,
  subtaskIds: string[],
): Promise<void> {
  const isGone = (tick: string): boolean => subtaskIds.includes(tick);
  const ticked = (await readLogs(documents, ALL_TIME, serviceId)).filter((entry) => entry.ticks.some(isGone));
  const cleared = ticked.map((entry) => ({ ...entry, ticks: entry.ticks.filter((tick) => !isGone(tick)) }));
  await writeLogs(documents, cleared, []);
}
