import { z } from 'zod';
import { StorageError } from './storage-error';

const FORMAT_VERSION = 1;

/** Android stores a value of over 2 MiB and then cannot read it back. */
const LARGEST_VALUE_BYTES = 1_900_000;
const MOST_BYTES_PER_CHARACTER = 3;

const versioned = z.object({
  format: z.int().min(1),
  count: z.unknown().optional(),
  rows: z.unknown().optional(),
});

/**
 * Every stored value, the index included, is `{ format, count, rows }`. The count shows up a lost row, which in
 * the index would otherwise get a sound document cleaned away.
 */
export function seal(rows: readonly unknown[]): string {
  const text = JSON.stringify({ format: FORMAT_VERSION, count: rows.length, rows });
  const mayBeTooLarge = text.length * MOST_BYTES_PER_CHARACTER > LARGEST_VALUE_BYTES;
  if (mayBeTooLarge && new TextEncoder().encode(text).length > LARGEST_VALUE_BYTES) {
    throw new StorageError('tooLarge');
  }
  return text;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new StorageError('unreadable');
  }
}

export function unseal<Row>(text: string | null | undefined, holds: (rows: unknown) => rows is Row[]): Row[] {
  const { data } = versioned.safeParse(text ? parseJson(text) : null);
  if (data && data.format > FORMAT_VERSION) throw new StorageError('newer');
  if (!data || !holds(data.rows) || data.rows.length !== data.count) throw new StorageError('unreadable');
  return data.rows;
}
