/** The app's `KeyValueStorage`, over a map. */
export function createMemoryStorage() {
  const records = new Map();
  return {
    records,
    getItem: async (key) => records.get(key) ?? null,
    setItem: async (key, value) => void records.set(key, value),
    removeItem: async (key) => void records.delete(key),
    getItems: async (keys) => keys.map((key) => records.get(key) ?? null),
    setItems: async (entries) => entries.forEach(([key, value]) => records.set(key, value)),
    removeItems: async (keys) => keys.forEach((key) => records.delete(key)),
    listKeys: async (prefix) => [...records.keys()].filter((key) => key.startsWith(prefix)),
  };
}
