import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { CurrentPinEntry } from '../../components/lock/CurrentPinEntry';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import type { ScreenProps } from '../../navigation/routes';
import { checkPinOnServer, removeLock } from '../../services/lock/pin';
import { showToast } from '../../store/toasts';

export function PinRemovalScreen({ navigation }: ScreenProps<'PinRemoval'>): ReactNode {
  const { t } = useTranslation();

  async function submitRemoval(currentPin: string): Promise<void> {
    await removeLock(currentPin);
    showToast(t('lock.removal.done'));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader isModal title={t('lock.removal.title')} />
      <OfflineNotice message={t('common.needsInternet')} />
      <CurrentPinEntry
        checkPin={checkPinOnServer}
        message={t('lock.removal.message')}
        onAccepted={submitRemoval}
      />
    </Screen>
  );
}
