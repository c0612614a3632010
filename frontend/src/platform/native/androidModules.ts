import { requireNativeModule } from 'expo';

// Implemented in frontend/modules/saanjh-android. They do not exist on iOS, so each is loaded on use.

interface LauncherIconModule {
  /** Makes the activity alias `aliasName` the only launcher entry, once the member leaves the app. */
  selectAlias(aliasName: string): void;
}

interface BiometricKeyModule {
  createKey(keyAlias: string): Promise<void>;
  /** Resolves with false on cancellation or lockout, and when the key is missing or invalidated. */
  unlockKey(keyAlias: string, title: string, cancelLabel: string): Promise<boolean>;
  deleteKey(keyAlias: string): Promise<void>;
}

export function getLauncherIconModule(): LauncherIconModule {
  return requireNativeModule<LauncherIconModule>('LauncherIcon');
}

export function getBiometricKeyModule(): BiometricKeyModule {
  return requireNativeModule<BiometricKeyModule>('BiometricKey');
}
