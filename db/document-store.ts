import {
  documentKey,
  INDEX_KEY,
  isOurs,
  keysOf,
  positionOf,
  sealCatalog,
  unsealCatalog,
  type Catalog,
  type Slot,
} from './catalog';
import type { Collection } from './collections';
import { seal, unseal } from './envelope';
import type { KeyValueStore } from './key-value-store';
import { StorageError } from './storage-error';

export type Document<Row> = { readonly part: string; readonly rows: readonly Row[] };

/** The documents as one piece of work sees them. Its writes are held back until it ends. */
export type Documents = {
  /** Those from part `first` to part `last`, in order. One that is unchanged is the same object each time. */
  read<Row>(collection: Collection<Row>, first: string, last: string): Promise<Document<Row>[]>;
  /** No rows removes the document. */
  write<Row>(collection: Collection<Row>, part: string, rows: readonly Row[]): void;
};

export const rowsOf = async <Row>(
  documents: Documents,
  collection: Collection<Row>,
  part: string,
): Promise<readonly Row[]> => (await documents.read(collection, part, part))[0]?.rows ?? [];

type Work<T> = (documents: Documents) => Promise<T>;
type Draft = {
  catalog: Map<string, readonly Slot[]>;
  written: Map<Slot, Collection<unknown>>;
  replaced: string[];
};

/**
 * All-or-nothing writes over a store that has none. Changed documents go under new keys, and one write of the
 * index then makes them current. Until that write, the old index still names the old documents.
 */
export class DocumentStore {
  private queue: Promise<unknown> = Promise.resolve();
  /** Null until the index is read, and again after any rejected write. */
  private catalog: Catalog | null = null;
  /** False on a fresh install and after a rejection: iOS can read back an index that never reached the disk. */
  private indexIsSafe = false;
  private writeWasRejected = false;
  /** Keys that the index does not name, waiting to be removed. */
  private strays: string[] = [];
  /** Documents that failed to load. Nothing is written until they do. */
  private readonly damaged = new Map<Slot, Collection<unknown>>();

  constructor(
    private readonly store: KeyValueStore,
    private readonly newId: () => string,
  ) {}

  read<T>(work: Work<T>): Promise<T> {
    return this.enqueue(async () => work(this.documentsOf(await this.newDraft())));
  }

  transact<T>(work: Work<T>): Promise<T> {
    return this.enqueue(async () => {
      const draft = await this.newDraft();
      for (const [slot, collection] of this.damaged) await this.load(collection, [slot]);
      const result = await work(this.documentsOf(draft));
      await this.commit(draft);
      return result;
    });
  }

  private enqueue<T>(job: () => Promise<T>): Promise<T> {
    const result = this.queue.then(job);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private async newDraft(): Promise<Draft> {
    this.catalog ??= await this.readIndex();
    return { catalog: new Map(this.catalog), written: new Map(), replaced: [] };
  }

  private async readIndex(): Promise<Catalog> {
    const stored = new Set(await this.store.getAllKeys().catch(failRead));
    const [index] = await this.store.multiGet([INDEX_KEY]).catch(failRead);
    if (index?.[1] === null && ![...stored].some(isOurs)) return new Map();

    const catalog = unsealCatalog(index?.[1]);
    for (const key of keysOf(catalog)) if (!stored.delete(key)) failRead();
    stored.delete(INDEX_KEY);
    this.strays = [...stored].filter(isOurs);
    if (!this.writeWasRejected) {
      this.indexIsSafe = true;
      await this.removeStrays();
    }
    return catalog;
  }

  private async load(collection: Collection<unknown>, slots: Slot[]): Promise<void> {
    for (const slot of slots) this.damaged.set(slot, collection);
    const texts = new Map(await this.store.multiGet(slots.map((slot) => slot.key)).catch(failRead));
    for (const slot of slots) {
      slot.rows = unseal(texts.get(slot.key), (rows): rows is unknown[] => collection.holds(rows, slot.part));
      this.damaged.delete(slot);
    }
  }

  private documentsOf(draft: Draft): Documents {
    return {
      read: async <Row>(collection: Collection<Row>, first: string, last: string) => {
        const all = draft.catalog.get(collection.name) ?? [];
        // '~' sorts after every character of a part, which makes `last` inclusive.
        const slots = all.slice(positionOf(all, first), positionOf(all, `${last}~`));
        const unread = slots.filter((slot) => !slot.rows);
        if (unread.length > 0) await this.load(collection, unread);
        return slots as Document<unknown>[] as Document<Row>[];
      },
      write: (collection, part, rows) => {
        const slots = [...(draft.catalog.get(collection.name) ?? [])];
        const position = positionOf(slots, part);
        const [old] = slots[position]?.part === part ? slots.splice(position, 1) : [];
        if (old && !draft.written.delete(old)) draft.replaced.push(old.key);
        if (rows.length > 0) {
          const slot = { part, key: documentKey(collection.name, part, this.newId().slice(-12)), rows };
          slots.splice(position, 0, slot);
          draft.written.set(slot, collection);
        }
        draft.catalog.set(collection.name, slots);
      },
    };
  }

  private async commit({ catalog, written, replaced }: Draft): Promise<void> {
    const changed = written.size + replaced.length > 0;
    // A retry can find its change already made, in an index that is only in memory. It must write that index.
    if (!changed && (this.indexIsSafe || !this.writeWasRejected)) return;

    const documents = Array.from(written, ([{ key, part, rows = [] }, collection]): [string, string] => {
      // What could not be read back must never be stored.
      if (!collection.holds(rows, part)) throw new StorageError('writeFailed');
      return [key, seal(rows)];
    });
    // Documents without an index would look like damage, so a first write starts with the index alone.
    if (!this.indexIsSafe) await this.write([[INDEX_KEY, sealCatalog(this.catalog ?? new Map())]]);
    if (documents.length > 0) await this.write(documents);
    if (changed) await this.write([[INDEX_KEY, sealCatalog(catalog)]]);

    this.catalog = catalog;
    this.indexIsSafe = true;
    this.strays.push(...replaced);
    await this.removeStrays();
  }

  private async write(pairs: [string, string][]): Promise<void> {
    try {
      await this.store.multiSet(pairs);
    } catch {
      this.catalog = null;
      this.indexIsSafe = false;
      this.writeWasRejected = true;
      throw new StorageError('writeFailed');
    }
  }

  private async removeStrays(): Promise<void> {
    if (this.strays.length === 0) return;
    try {
      await this.store.multiRemove(this.strays);
      this.strays = [];
    } catch {
      // The save itself succeeded. The keys stay listed for the next clean-up.
    }
  }
}

function failRead(): never {
  throw new StorageError('unreadable');
}
