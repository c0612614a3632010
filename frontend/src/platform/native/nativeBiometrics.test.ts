import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import * as Keychain from 'react-native-keychain';
import { describeOnPlatform } from '../../../dev/jest/platformSuites';
import { getBiometricKeyModule } from './androidModules';
import { nativeBiometrics } from './nativeBiometrics';

jest.mock('./androidModules');

const prompt = { title: 'Unlock', cancelLabel: 'Use PIN' };
const keyAliases = new Set<string>();
const keyModule = {
  createKey: async (keyAlias: string) => void keyAliases.add(keyAlias),
  unlockKey: jest.fn(async (keyAlias: string) => keyAliases.has(keyAlias)),
  deleteKey: async (keyAlias: string) => void keyAliases.delete(keyAlias),
};
jest.mocked(getBiometricKeyModule).mockReturnValue(keyModule);

beforeEach(async () => {
  await nativeBiometrics.enrollUser('meera', prompt);
});

describe('nativeBiometrics', () => {
  it('authenticates an enrolled user', async () => {
    expect(await nativeBiometrics.authenticateUser('meera', prompt)).toBe(true);
  });

  it('refuses another user of the same phone', async () => {
    expect(await nativeBiometrics.authenticateUser('arjun', prompt)).toBe(false);
  });

  it('refuses a user whose enrolment was removed', async () => {
    await nativeBiometrics.removeEnrollment('meera');

    expect(await nativeBiometrics.authenticateUser('meera', prompt)).toBe(false);
  });
});

describeOnPlatform('ios', 'nativeBiometrics', () => {
  it('binds the credential to the current set of biometrics', () => {
    expect(jest.mocked(Keychain.setGenericPassword).mock.lastCall?.[2]).toMatchObject({
      accessControl: 'BiometryCurrentSet',
    });
  });

  it('resolves with false when the prompt is cancelled', async () => {
    jest.mocked(Keychain.getGenericPassword).mockRejectedValueOnce(new Error('User canceled the operation.'));

    expect(await nativeBiometrics.authenticateUser('meera', prompt)).toBe(false);
  });
});

describeOnPlatform('android', 'nativeBiometrics', () => {
  it('leaves no key after a cancelled enrolment', async () => {
    keyModule.unlockKey.mockResolvedValueOnce(false);

    await nativeBiometrics.enrollUser('zoya', prompt);

    expect(await nativeBiometrics.authenticateUser('zoya', prompt)).toBe(false);
  });
});
