import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import type { BiometricPrompt, Biometrics } from '../authentication';
import { getBiometricKeyModule } from './androidModules';

/** A credential that the system invalidates when a fingerprint or face is added. */
interface CredentialStore {
  createCredential(name: string): Promise<unknown>;
  unlockCredential(name: string, prompt: BiometricPrompt): Promise<boolean>;
  deleteCredential(name: string): Promise<unknown>;
}

const iosCredentialStore: CredentialStore = {
  createCredential: (service) =>
    Keychain.setGenericPassword(service, 'enrolled', {
      service,
      accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    }),
  async unlockCredential(service, { title, cancelLabel }) {
    const authenticationPrompt = { title, cancel: cancelLabel };
    return Boolean(await Keychain.getGenericPassword({ service, authenticationPrompt }));
  },
  deleteCredential: (service) => Keychain.resetGenericPassword({ service }),
};

// react-native-keychain's Android keys survive a new fingerprint, and the phone's own PIN unlocks them.
const androidCredentialStore: CredentialStore = {
  createCredential: (keyAlias) => getBiometricKeyModule().createKey(keyAlias),
  unlockCredential: (keyAlias, { title, cancelLabel }) =>
    getBiometricKeyModule().unlockKey(keyAlias, title, cancelLabel),
  deleteCredential: (keyAlias) => getBiometricKeyModule().deleteKey(keyAlias),
};

const credentialStore = Platform.OS === 'android' ? androidCredentialStore : iosCredentialStore;

function getCredentialName(userId: string): string {
  return `app.saanjh.biometrics.${userId}`;
}

function authenticateUser(userId: string, prompt: BiometricPrompt): Promise<boolean> {
  // The keychain rejects on cancellation and lockout. The caller falls back to the PIN whatever the cause.
  return credentialStore.unlockCredential(getCredentialName(userId), prompt).catch(() => false);
}

async function removeEnrollment(userId: string): Promise<void> {
  await credentialStore.deleteCredential(getCredentialName(userId));
}

export const nativeBiometrics: Biometrics = {
  isAvailable: async () => Boolean(await Keychain.getSupportedBiometryType()),

  async enrollUser(userId, prompt) {
    await credentialStore.createCredential(getCredentialName(userId));
    const isAuthenticated = await authenticateUser(userId, prompt);
    if (!isAuthenticated) await removeEnrollment(userId);
    return isAuthenticated;
  },

  authenticateUser,
  removeEnrollment,
};
