import * as fc from 'fast-check';
import { runAutoLog } from '@/actions/auto-log';
import { saveDayNote } from '@/actions/notes';
import { createMemoryStore } from '@/db/memory-store';
import { StorageError } from '@/db/storage-error';
import { FULL_DAY, fullHousehold } from '@/test/full-household';
import { Household } from '@/test/household';
import { SEED } from '@/test/random-history';

const edited = (change) => (text) => JSON.stringify(change(JSON.parse(text)));
const withRows = (change) =>
  edited(({ format, rows }) => {
    const changed = change(rows);
    return { format, count: changed?.length, rows: changed };
  });

const DAMAGE = [
  ['missing', 'unreadable', () => undefined],
  ['blank', 'unreadable', () => ''],
  ['cut short', 'unreadable', (text) => text.slice(0, -5)],
  ['a bare list', 'unreadable', () => '[]'],
  ['without rows', 'unreadable', edited(({ format }) => ({ format }))],
  ['short of a row', 'unreadable', edited((document) => ({ ...document, rows: document.rows.slice(1) }))],
  ['of the wrong shape', 'unreadable', withRows(() => [{ hello: 'world' }])],
  ['holding a row twice', 'unreadable', withRows((rows) => [...rows, rows[0]])],
  ['of a newer format', 'newer', edited(() => ({ format: 2, tables: {} }))],
];

let sound;
beforeAll(async () => {
  sound = new Map((await fullHousehold()).store.values);
});

function homeWith(key, text) {
  const store = createMemoryStore(sound);
  if (text === undefined) store.values.delete(key);
  else store.values.set(key, text);
  return new Household(store).start('2027-02-12');
}

test.each(DAMAGE)(
  'each document in turn %s: the app says so, writes nothing, and recovers on a retry',
  async (_, fault, spoil) => {
    const whole = await new Household(createMemoryStore(sound)).start(FULL_DAY).everything();
    expect(sound.size).toBe(10);
    for (const [key, text] of sound) {
      const home = homeWith(key, spoil(text));
      const stored = [...home.store.values];
      await expect(home.everything()).rejects.toMatchObject({ fault });
      await expect(runAutoLog(home.context)).rejects.toMatchObject({ fault });
      await expect(saveDayNote(home.context, FULL_DAY, 'Guests')).rejects.toMatchObject({ fault });
      expect([...home.store.values]).toEqual(stored);

      home.store.values.set(key, text);
      expect(await home.everything()).toEqual(whole);
      await runAutoLog(home.context);
      expect(await home.entry('milk', '2027-02-12')).not.toBeNull();
    }
  },
);

test('a missing document stops the very first write, however old it is', async () => {
  for (const key of sound.keys()) {
    await expect(runAutoLog(homeWith(key, undefined).context)).rejects.toMatchObject({ fault: 'unreadable' });
  }
});

test('a damaged document that a catch-up does not read is left as it is', async () => {
  const key = [...sound.keys()].find((name) => name.includes('logs/2026-12'));
  const home = homeWith(key, '{"format":1,"ro');
  await runAutoLog(home.context);
  expect(home.store.values.get(key)).toBe('{"format":1,"ro');
  await expect(home.owed('milk')).rejects.toMatchObject({ fault: 'unreadable' });
});

test('a document emptied of its rows is not taken for empty', async () => {
  for (const key of sound.keys()) {
    const home = homeWith(key, '{"format":1,"rows":[]}');
    const stored = [...home.store.values];
    await expect(home.everything()).rejects.toMatchObject({ fault: 'unreadable' });
    expect([...home.store.values]).toEqual(stored);
  }
});

test("keys that are not the app's own are neither damage nor cleaned up", async () => {
  const home = await new Household(createMemoryStore([['other', 'kept']])).open(FULL_DAY);
  await home.save('milk', { rate: '1' });
  expect((await home.open('2027-02-11')).store.values.get('other')).toBe('kept');
});

test('a record that could not be read back is never stored', async () => {
  const home = new Household(createMemoryStore(sound)).start(FULL_DAY);
  const entry = await home.entry('milk', FULL_DAY);
  await expect(home.repository.upsertLog({ ...entry, amount: NaN })).rejects.toMatchObject({
    fault: 'writeFailed',
  });
  expect(home.store.values).toEqual(sound);
});

/** The document with one value, somewhere inside it, replaced. */
function withValueReplaced(node, path, value) {
  const keys = node !== null && typeof node === 'object' ? Object.keys(node) : [];
  if (keys.length === 0 || path.length === 0) return value;
  const key = keys[path[0] % keys.length];
  return Object.assign(Array.isArray(node) ? [...node] : { ...node }, {
    [key]: withValueReplaced(node[key], path.slice(1), value),
  });
}

test('any stored text gives whole-number balances or a clear refusal, never a crash', async () => {
  const spoilers = fc.oneof(
    fc.oneof(fc.json(), fc.string({ unit: 'binary' })).map((text) => () => text),
    fc.tuple(fc.nat(), fc.nat(5), fc.string({ maxLength: 3 })).map(([at, cut, put]) => (text) => {
      const position = at % text.length;
      return text.slice(0, position) + put + text.slice(position + cut);
    }),
    fc
      .tuple(
        fc.array(fc.nat(30), { minLength: 1, maxLength: 4 }),
        fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.integer({ min: -2, max: 40 })),
      )
      .map(([path, value]) => withRows((rows) => withValueReplaced(rows, path, value))),
  );
  const property = fc.asyncProperty(fc.constantFrom(...sound.keys()), spoilers, async (key, spoil) => {
    const home = homeWith(key, spoil(sound.get(key)));
    try {
      await runAutoLog(home.context);
      const { services } = await home.everything();
      for (const { id } of services) expect(Number.isInteger(await home.owed(id))).toBe(true);
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      expect(['unreadable', 'newer']).toContain(error.fault);
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: 1000 });
});
