import { DocumentStore } from './document-store';
import type { KeyValueStore } from './key-value-store';
import { recordsOf, type RecordReads, type Records } from './records';

export type { RecordReads, Records };

/** Each call of `Records` stands alone here. `read` and `transact` run several as one, in the same queue. */
export type Repository = Records & {
  /** No write comes between the reads of `work`. */
  read<T>(work: (records: RecordReads) => Promise<T>): Promise<T>;
  /** Commits all the writes of `work`, or none. `work` reads its own writes. */
  transact<T>(work: (records: Records) => Promise<T>): Promise<T>;
};

export function createRepository(store: KeyValueStore, newId: () => string): Repository {
  const documents = new DocumentStore(store, newId);
  const read: Repository['read'] = (work) => documents.read((current) => work(recordsOf(current)));
  const transact: Repository['transact'] = (work) => documents.transact((draft) => work(recordsOf(draft)));
  return {
    read,
    transact,
    listServices: (...args) => read((records) => records.listServices(...args)),
    getService: (...args) => read((records) => records.getService(...args)),
    listSubtasks: (...args) => read((records) => records.listSubtasks(...args)),
    logsInRange: (...args) => read((records) => records.logsInRange(...args)),
    notesInRange: (...args) => read((records) => records.notesInRange(...args)),
    paymentsInRange: (...args) => read((records) => records.paymentsInRange(...args)),
    getPayment: (...args) => read((records) => records.getPayment(...args)),
    talliesInRange: (...args) => read((records) => records.talliesInRange(...args)),
    getSettings: () => read((records) => records.getSettings()),
    saveService: (...args) => transact((records) => records.saveService(...args)),
    deleteService: (...args) => transact((records) => records.deleteService(...args)),
    upsertLog: (...args) => transact((records) => records.upsertLog(...args)),
    changeLogs: (...args) => transact((records) => records.changeLogs(...args)),
    saveDayNote: (...args) => transact((records) => records.saveDayNote(...args)),
    savePayment: (...args) => transact((records) => records.savePayment(...args)),
    deletePayment: (...args) => transact((records) => records.deletePayment(...args)),
    setSettings: (...args) => transact((records) => records.setSettings(...args)),
  };
}
