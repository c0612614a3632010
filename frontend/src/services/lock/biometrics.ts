import type { AppLock } from '@saanjh/contracts/account/lock';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import type { BiometricPrompt } from '../../platform/authentication';
import { getPlatform } from '../../platform/platformServices';
import { getSession } from '../../store/session';
import { isBiometricsEnabled, saveBiometricsChoice } from './deviceLock';
import { unlockApp } from './lockState';

function createPrompt(): BiometricPrompt {
  return { title: t('lock.biometrics.prompt'), cancelLabel: t('common.cancel') };
}

export function useIsBiometricsAvailable(): boolean {
  const { data } = useQuery({
    queryKey: ['biometricsAvailability'],
    queryFn: () => getPlatform().biometrics.isAvailable(),
    networkMode: 'always',
    staleTime: 0,
  });
  return data ?? false;
}

export async function enableBiometrics(lock: AppLock): Promise<void> {
  await saveBiometricsChoice(
    lock,
    await getPlatform().biometrics.enrollUser(getSession().userId, createPrompt()),
  );
}

export async function disableBiometrics(lock: AppLock): Promise<void> {
  await saveBiometricsChoice(lock, false);
  await getPlatform().biometrics.removeEnrollment(getSession().userId);
}

export async function unlockWithBiometrics(lock: AppLock): Promise<void> {
  if (!isBiometricsEnabled(lock)) return;
  if (await getPlatform().biometrics.authenticateUser(getSession().userId, createPrompt())) unlockApp(lock);
}
