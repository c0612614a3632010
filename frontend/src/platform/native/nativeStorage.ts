import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type { KeyValueStore, SecretStore } from '../storage';

// AsyncStorage's batch methods reject an empty batch.
export const nativeKeyValueStore: KeyValueStore = {
  async getItems(keys) {
    if (keys.length === 0) return [];
    const entries = await AsyncStorage.multiGet(keys);
    return entries.map(([, value]) => value ?? null);
  },
  async setItems(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeItems(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  listKeys: () => AsyncStorage.getAllKeys(),
};

function getServiceName(secretName: string): string {
  return `app.saanjh.secret.${secretName}`;
}

export const nativeSecretStore: SecretStore = {
  async getSecret(name) {
    const credentials = await Keychain.getGenericPassword({ service: getServiceName(name) });
    return credentials ? credentials.password : null;
  },
  async setSecret(name, value) {
    const result = await Keychain.setGenericPassword(name, value, {
      service: getServiceName(name),
      // A token refresh can finish after the screen locks. THIS_DEVICE_ONLY stops a restore to another phone.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store the secret named ${name}`);
  },
  async deleteSecret(name) {
    await Keychain.resetGenericPassword({ service: getServiceName(name) });
  },
};
