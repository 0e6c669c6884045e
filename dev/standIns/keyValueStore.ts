import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStore} from 'services/KeyValueStore';

const SLOW_READ_DELAY_MS = 6000;

/** The browser build of the phone's storage library, which keeps its rows in IndexedDB. */
export const browserStorage: KeyValueStore = createAsyncStorage('chalkpoint');

/** `?storage=` selects `readError`, `slowRead` or `writeError`. It is read on every call. */
export function createKeyValueStore(): KeyValueStore {
  const hasBehavior = (name: string): boolean =>
    new URLSearchParams(location.search).get('storage') === name;
  return {
    async getAllKeys() {
      if (hasBehavior('slowRead')) {
        await new Promise(resolve => setTimeout(resolve, SLOW_READ_DELAY_MS));
      }
      return browserStorage.getAllKeys();
    },
    getMany: keys =>
      hasBehavior('readError')
        ? Promise.reject(new Error('Simulated read error.'))
        : browserStorage.getMany(keys),
    setMany: entries =>
      hasBehavior('writeError')
        ? Promise.reject(new Error('Simulated write error.'))
        : browserStorage.setMany(entries),
    removeMany: keys => browserStorage.removeMany(keys),
  };
}
