import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from './keyValueStorage';

export const secretStorage: Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'> = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
