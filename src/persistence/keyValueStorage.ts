/** Keep each value well under 2 MB, which is all that Android can read back. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getItems(keys: string[]): Promise<(string | null)[]>;
  setItems(entries: [key: string, value: string][]): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}
