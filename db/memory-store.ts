import type { KeyValueStore } from './key-value-store';

export type MemoryStore = KeyValueStore & {
  readonly values: Map<string, string>;
  /** Makes the next write fail without landing. */
  rejectNextWrite(): void;
};

/** The stand-in for AsyncStorage in tests and benchmarks. */
export function createMemoryStore(contents: Iterable<[string, string]> = []): MemoryStore {
  const values = new Map(contents);
  let rejecting = false;
  return {
    values,
    rejectNextWrite() {
      rejecting = true;
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async multiSet(pairs) {
      if (rejecting) {
        rejecting = false;
        throw new Error('The write was rejected.');
      }
      for (const [key, value] of pairs) values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
}
