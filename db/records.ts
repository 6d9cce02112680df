import { BEGINNING, covers, FOREVER, yearOf, type Day } from '@/libs/days';
import { sameData } from '@/libs/lists';
import type { Tallies } from '@/rules/balance';
import { paymentAfterSave } from '@/rules/payment';
import type { DayNote, LogEntry, Payment, PaymentDetails, Service, Settings, Subtask } from '@/rules/records';
import { LOGS, NOTES, PAYMENTS, SERVICES, SETTINGS, SUBTASKS, WHOLE, type Collection } from './collections';
import { rowsOf, type Documents } from './document-store';
import { readLogs, removeTicks, writeLogs } from './log-records';
import { readTallies } from './tallies';

export type RecordReads = {
  /** In the order in which they were added. */
  listServices(includeArchived: boolean): Promise<Service[]>;
  getService(id: string): Promise<Service | null>;
  /** In order of position within each service. */
  listSubtasks(serviceId?: string): Promise<Subtask[]>;
  /** In order of date. */
  logsInRange(from: Day, to: Day, serviceId?: string): Promise<LogEntry[]>;
  notesInRange(from: Day, to: Day): Promise<DayNote[]>;
  paymentsInRange(from: Day, to: Day, serviceId?: string): Promise<Payment[]>;
  getPayment(id: string): Promise<Payment | null>;
  /** Entries and payments added up by service. */
  talliesInRange(from: Day, to: Day): Promise<Tallies>;
  /** Null until the householder has saved any. */
  getSettings(): Promise<Settings | null>;
};

export type RecordWrites = {
  /** Without `subtasks`, they stay as they are. A subtask that is left out loses its ticks. */
  saveService(service: Service, subtasks?: Subtask[]): Promise<void>;
  /** Also removes its subtasks, entries, payments and their revisions. */
  deleteService(id: string): Promise<void>;
  upsertLog(entry: LogEntry): Promise<void>;
  changeLogs(write: LogEntry[], remove: LogEntry[]): Promise<void>;
  /** Empty text removes the note. */
  saveDayNote(date: Day, text: string): Promise<void>;
  /** Adds a revision when a stored payment changes. */
  savePayment(payment: PaymentDetails): Promise<void>;
  deletePayment(id: string): Promise<void>;
  setSettings(settings: Settings): Promise<void>;
};

export type Records = RecordReads & RecordWrites;

export function recordsOf(documents: Documents): Records {
  const inYears = async <Row>(collection: Collection<Row>, from: Day, to: Day): Promise<Row[]> =>
    (await documents.read(collection, yearOf(from), yearOf(to))).flatMap((document) => document.rows);

  /** Writes nothing if the rows come out the same. */
  async function update<Row>(
    collection: Collection<Row>,
    part: string,
    change: (rows: readonly Row[]) => readonly Row[],
  ): Promise<void> {
    const rows = await rowsOf(documents, collection, part);
    const next = change(rows);
    if (!sameData(rows, next)) documents.write(collection, part, next);
  }

  async function removeEverywhere<Row>(
    collection: Collection<Row>,
    goes: (row: Row) => boolean,
  ): Promise<void> {
    for (const { part, rows } of await documents.read(collection, '', '~')) {
      const kept = rows.filter((row) => !goes(row));
      if (kept.length < rows.length) documents.write(collection, part, kept);
    }
  }

  const ofService = <Row extends { serviceId: string }>(rows: readonly Row[], serviceId?: string): Row[] =>
    rows.filter((row) => serviceId === undefined || row.serviceId === serviceId);

  const records: Records = {
    listServices: async (includeArchived) =>
      (await rowsOf(documents, SERVICES, WHOLE)).filter((service) => includeArchived || !service.archived),
    getService: async (id) =>
      (await rowsOf(documents, SERVICES, WHOLE)).find((service) => service.id === id) ?? null,
    listSubtasks: async (serviceId) =>
      ofService(await rowsOf(documents, SUBTASKS, WHOLE), serviceId).sort((a, b) => a.position - b.position),
    logsInRange: (from, to, serviceId) => readLogs(documents, { from, to }, serviceId),
    notesInRange: async (from, to) =>
      (await inYears(NOTES, from, to)).filter((note) => covers({ from, to }, note.date)),
    paymentsInRange: async (from, to, serviceId) =>
      ofService(await inYears(PAYMENTS, from, to), serviceId).filter((payment) =>
        covers({ from, to }, payment.paidOn),
      ),
    getPayment: async (id) =>
      (await inYears(PAYMENTS, BEGINNING, FOREVER)).find((payment) => payment.id === id) ?? null,
    talliesInRange: (from, to) => readTallies(documents, { from, to }),
    getSettings: async () => (await rowsOf(documents, SETTINGS, WHOLE))[0] ?? null,

    async saveService(service, subtasks) {
      await update(SERVICES, WHOLE, (services) =>
        services.some(({ id }) => id === service.id)
          ? services.map((other) => (other.id === service.id ? service : other))
          : [...services, service],
      );
      if (!subtasks) return;
      const old = await records.listSubtasks(service.id);
      if (sameData(old, subtasks)) return;
      const deleted = old.map(({ id }) => id).filter((id) => !subtasks.some((subtask) => subtask.id === id));
      if (deleted.length > 0) await removeTicks(documents, service.id, deleted);
      await update(SUBTASKS, WHOLE, (rows) => [
        ...rows.filter((row) => row.serviceId !== service.id),
        ...subtasks,
      ]);
    },
    async deleteService(id) {
      await removeEverywhere(SERVICES, (service) => service.id === id);
      await removeEverywhere(SUBTASKS, (subtask) => subtask.serviceId === id);
      await removeEverywhere(LOGS, (group) => group.facts.serviceId === id);
      await removeEverywhere(PAYMENTS, (payment) => payment.serviceId === id);
    },
    upsertLog: (entry) => writeLogs(documents, [entry], []),
    changeLogs: (write, remove) => writeLogs(documents, write, remove),
    saveDayNote: (date, text) =>
      update(NOTES, yearOf(date), (notes) => [
        ...notes.filter((note) => note.date < date),
        ...(text === '' ? [] : [{ date, text }]),
        ...notes.filter((note) => note.date > date),
      ]),
    async savePayment(details) {
      const stored = await records.getPayment(details.id);
      const payment = paymentAfterSave(stored, details);
      if (payment === stored) return;
      if (stored) await records.deletePayment(stored.id);
      await update(PAYMENTS, yearOf(payment.paidOn), (payments) => [...payments, payment]);
    },
    deletePayment: (id) => removeEverywhere(PAYMENTS, (payment) => payment.id === id),
    setSettings: (settings) => update(SETTINGS, WHOLE, () => [settings]),
  };
  return records;
}
