import {createStore, del, get, keys, set, type UseStore} from 'idb-keyval';
import type {Keychain, KeyValueStorage} from '../../../src/services/device';

export function openStore(phone: string, part: 'storage' | 'keychain' | 'files'): UseStore {
  return createStore(`leadline/${phone}/${part}`, part);
}

export function createStorage(phone: string): KeyValueStorage {
  const store = openStore(phone, 'storage');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
    getAllKeys: () => keys<string>(store),
  };
}

export function createKeychain(phone: string): Keychain {
  const store = openStore(phone, 'keychain');
  return {
    read: async () => (await get<string>('secret', store)) ?? null,
    write: secret => set('secret', secret, store),
    clear: () => del('secret', store),
  };
}
