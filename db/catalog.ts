import { seal, unseal } from './envelope';
import { StorageError } from './storage-error';

const PREFIX = 'household/';
export const INDEX_KEY = `${PREFIX}index`;

const DOCUMENT_KEY =
  /^household\/((?:services|subtasks|settings)(?=\/all\/)|(?:payments|notes)(?=\/\d{4}\/)|logs(?=\/\d{4}-\d\d\/))\/([^/]+)\/[^/]+$/;

/** A stored document. Its key is never written twice, so rows that were read once stay right. */
export type Slot = { readonly part: string; readonly key: string; rows?: readonly unknown[] };

/** What the index names: each collection's documents, in order of part. */
export type Catalog = ReadonlyMap<string, readonly Slot[]>;

export const isOurs = (key: string): boolean => key.startsWith(PREFIX);
export const documentKey = (collection: string, part: string, suffix: string): string =>
  `${PREFIX}${collection}/${part}/${suffix}`;

export const keysOf = (catalog: Catalog): string[] =>
  ([] as string[]).concat(...Array.from(catalog.values(), (slots) => slots.map((slot) => slot.key)));

export const sealCatalog = (catalog: Catalog): string => seal(keysOf(catalog));

export function unsealCatalog(text: string | null | undefined): Catalog {
  const catalog = new Map<string, Slot[]>();
  for (const key of unseal(text, (rows): rows is unknown[] => Array.isArray(rows))) {
    const match = typeof key === 'string' ? DOCUMENT_KEY.exec(key) : null;
    if (!match) throw new StorageError('unreadable');
    const collection = match[1] as string;
    const part = match[2] as string;
    const slots = catalog.get(collection) ?? [];
    if (part <= (slots[slots.length - 1]?.part ?? '')) throw new StorageError('unreadable');
    slots.push({ part, key: match[0] });
    catalog.set(collection, slots);
  }
  return catalog;
}

/** The position of the first slot whose part is `part` or later. */
export function positionOf(slots: readonly Slot[], part: string): number {
  let low = 0;
  let high = slots.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((slots[middle] as Slot).part < part) low = middle + 1;
    else high = middle;
  }
  return low;
}
