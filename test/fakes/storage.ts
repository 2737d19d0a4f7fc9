import type {KeyValueStorage} from '@services/KeyValueStorage';

export function createMemoryStorage(): KeyValueStorage & {
  entries: Map<string, string>;
} {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
    getAllKeys: async () => [...entries.keys()],
  };
}
