import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrentPinEntry } from '../../components/lock/CurrentPinEntry';
import { PinEntry } from '../../components/lock/PinEntry';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { checkPinOnServer, setPin } from '../../services/lock/pin';
import { subscribeToForeground } from '../../store/deviceStatus';
import { showToast } from '../../store/toasts';

function NewPinEntry({ onConfirmed }: { onConfirmed(pin: string): Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const step = firstEntry === null ? 'choose' : 'repeat';

  async function submitPin(pin: string): Promise<string | null> {
    if (firstEntry === null) {
      setFirstEntry(pin);
      return null;
    }
    if (pin !== firstEntry) {
      setFirstEntry(null);
      return t('lock.setup.mismatch');
    }
    await onConfirmed(pin);
    return null;
  }

  return (
    <PinEntry
      title={t(`lock.setup.${step}.title`)}
      message={t(`lock.setup.${step}.message`)}
      onSubmit={submitPin}
    />
  );
}

/** Sets the first PIN, or replaces the current one after asking for it. */
export function PinSetupScreen({ navigation }: ScreenProps<'PinSetup'>): ReactNode {
  const { t } = useTranslation();
  // Read once, so that the screen does not change while it closes.
  const [hadLock] = useState(useAccount().lock !== null);
  const [currentPin, setCurrentPin] = useState<string>();

  // Whoever picks the phone up next must not continue past the current PIN.
  useEffect(() => subscribeToForeground(() => setCurrentPin(undefined)), []);

  async function savePin(pin: string): Promise<void> {
    await setPin({ pin, currentPin });
    showToast(t('lock.setup.saved'));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader isModal title={t(hadLock ? 'lock.changePin' : 'lock.title')} />
      <OfflineNotice message={t('common.needsInternet')} />
      {hadLock && currentPin === undefined ? (
        <CurrentPinEntry
          checkPin={checkPinOnServer}
          message={t('lock.setup.currentMessage')}
          onAccepted={setCurrentPin}
        />
      ) : (
        <NewPinEntry onConfirmed={savePin} />
      )}
    </Screen>
  );
}
