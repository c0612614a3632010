import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStore, SecretStore } from '../../src/platform/storage';

const itemStore = createStore('fakeAsyncStorage', 'items');

export const fakeKeyValueStore: KeyValueStore = {
  getItems: async (storageKeys) =>
    (await getMany<string | undefined>(storageKeys, itemStore)).map((value) => value ?? null),
  setItems: (entries) => setMany(entries, itemStore),
  removeItems: (storageKeys) => delMany(storageKeys, itemStore),
  listKeys: () => keys<string>(itemStore),
};

export const fakeSecretStore: SecretStore = {
  getSecret: async (name) => localStorage.getItem(`fakeKeychain.${name}`),
  setSecret: async (name, value) => localStorage.setItem(`fakeKeychain.${name}`, value),
  deleteSecret: async (name) => localStorage.removeItem(`fakeKeychain.${name}`),
};
