import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStorage } from './keyValueStorage';

/** IndexedDB, because a large catalog overflows localStorage. */
export const deviceStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getItems: async (itemKeys) => (await getMany<string>(itemKeys)).map((value) => value ?? null),
  setItems: (entries) => setMany(entries),
  removeItems: (itemKeys) => delMany(itemKeys),
  listKeys: async (prefix) => (await keys<string>()).filter((key) => key.startsWith(prefix)),
};
