import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './keyValueStorage';

export const deviceStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  getItems: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  async setItems(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeItems(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  listKeys: async (prefix) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
