import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { CurrentPinEntry } from '../../components/lock/CurrentPinEntry';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { removeLock } from '../../services/lock/pin';
import { showToast } from '../../store/toasts';

export function PinRemovalScreen({ navigation }: ScreenProps<'PinRemoval'>): ReactNode {
  const { t } = useTranslation();
  const { lock } = useAccount();

  async function submitRemoval(currentPin: string): Promise<void> {
    await removeLock(currentPin);
    showToast(t('lock.removal.done'));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader isModal title={t('lock.removal.title')} />
      <OfflineNotice message={t('common.needsInternet')} />
      {lock && <CurrentPinEntry lock={lock} message={t('lock.removal.message')} onAccepted={submitRemoval} />}
    </Screen>
  );
}
