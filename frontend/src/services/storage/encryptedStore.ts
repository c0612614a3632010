import { getPlatform } from '../../platform/platformServices';
import { reportUnexpectedError } from '../errorReports';

// A stored value is this prefix, then the base64 ciphertext of its JSON, bound to its storage key.
const FORMAT_PREFIX = '1:';

/**
 * One account's data on this phone. Item names are stored in the clear, so they must hold no member text. Keep each
 * value small: Android cannot read one past about 2 MB. Operations complete in the order that they were called.
 */
export interface EncryptedStore {
  /** Resolves with undefined when `name` does not exist. */
  getItem(name: string): Promise<unknown>;
  /** Resolves with the items whose name starts with `namePrefix`, keyed by the rest of the name. */
  listItems(namePrefix: string): Promise<Map<string, unknown>>;
  setItem(name: string, value: unknown): Promise<void>;
  setItems(entries: [name: string, value: unknown][]): Promise<void>;
  removeItems(names: string[]): Promise<void>;
  removeItemsWithPrefix(namePrefix: string): Promise<void>;
  /** Deletes the key and every item. */
  erase(): Promise<void>;
}

async function getOrCreateKey(secretName: string): Promise<string> {
  const { secretStore, cipher } = getPlatform();
  const storedKey = await secretStore.getSecret(secretName);
  if (storedKey !== null) return storedKey;
  const newKey = await cipher.generateKey();
  await secretStore.setSecret(secretName, newKey);
  return newKey;
}

export async function openEncryptedStore(userId: string): Promise<EncryptedStore> {
  const { keyValueStore, secretStore, cipher } = getPlatform();
  const secretName = `storage-key.${userId}`;
  const encryptionKey = await getOrCreateKey(secretName);
  const getStorageKey = (name: string): string => `account/${userId}/${name}`;
  let previousOperation: Promise<unknown> = Promise.resolve();

  function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = previousOperation.then(operation, operation);
    previousOperation = result;
    return result;
  }

  async function encryptEntry([name, value]: [string, unknown]): Promise<[string, string]> {
    const storageKey = getStorageKey(name);
    return [
      storageKey,
      FORMAT_PREFIX + (await cipher.encryptText(encryptionKey, JSON.stringify(value), storageKey)),
    ];
  }

  // One damaged value reads as absent, so that it cannot keep the others from opening.
  async function decryptValue(storageKey: string, storedValue: string | null | undefined): Promise<unknown> {
    if (!storedValue?.startsWith(FORMAT_PREFIX)) return undefined;
    return cipher
      .decryptText(encryptionKey, storedValue.slice(FORMAT_PREFIX.length), storageKey)
      .then(JSON.parse, reportUnexpectedError);
  }

  async function readValues(storageKeys: string[]): Promise<unknown[]> {
    const storedValues = await keyValueStore.getItems(storageKeys);
    return Promise.all(storageKeys.map((storageKey, index) => decryptValue(storageKey, storedValues[index])));
  }

  async function listStorageKeys(namePrefix: string): Promise<string[]> {
    return (await keyValueStore.listKeys()).filter((storageKey) =>
      storageKey.startsWith(getStorageKey(namePrefix)),
    );
  }

  async function readItems(namePrefix: string): Promise<Map<string, unknown>> {
    const storageKeys = await listStorageKeys(namePrefix);
    const values = await readValues(storageKeys);
    const entries = storageKeys.map(
      (storageKey, index) => [storageKey.slice(getStorageKey(namePrefix).length), values[index]] as const,
    );
    return new Map(entries.filter(([, value]) => value !== undefined));
  }

  const setItems: EncryptedStore['setItems'] = (entries) =>
    runInOrder(async () => keyValueStore.setItems(await Promise.all(entries.map(encryptEntry))));

  return {
    getItem: (name) => runInOrder(async () => (await readValues([getStorageKey(name)]))[0]),
    listItems: (namePrefix) => runInOrder(() => readItems(namePrefix)),
    setItem: (name, value) => setItems([[name, value]]),
    setItems,
    removeItems: (names) => runInOrder(() => keyValueStore.removeItems(names.map(getStorageKey))),
    removeItemsWithPrefix: (namePrefix) =>
      runInOrder(async () => keyValueStore.removeItems(await listStorageKeys(namePrefix))),
    erase: () =>
      runInOrder(async () => {
        await keyValueStore.removeItems(await listStorageKeys(''));
        await secretStore.deleteSecret(secretName);
      }),
  };
}
