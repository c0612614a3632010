import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import type { AppLock } from '@saanjh/contracts/account/lock';
import { useMutation } from '@tanstack/react-query';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useContext, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateTime } from '../../i18n/dates';
import { reportUnexpectedError } from '../../services/errorReports';
import { unlockWithBiometrics } from '../../services/lock/biometrics';
import { useIsBiometricsEnabled } from '../../services/lock/deviceLock';
import { registerUnlockScreen, unlockApp } from '../../services/lock/lockState';
import { checkUnlockPin, requestPinReset } from '../../services/lock/pin';
import { useDeviceStatus } from '../../store/deviceStatus';
import { askConfirmation } from '../../store/dialogs';
import { hideToast } from '../../store/toasts';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { InlineNotice } from '../states/InlineNotice';
import { CurrentPinEntry } from './CurrentPinEntry';
import { KEYPAD_BUTTON_SIZE } from './PinKeypad';

function BiometricsKey({ lock }: { lock: AppLock }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  // The system's prompt makes the app inactive, so only a return from the background prompts again.
  const isInBackground = useDeviceStatus((status) => status.lifecycleState === 'background');

  useEffect(() => {
    // An automatic unlock would skip the notice of a reset that someone else requested.
    if (isFocused && !isInBackground && lock.resetAt === null)
      unlockWithBiometrics(lock).catch(reportUnexpectedError);
  }, [isFocused, isInBackground, lock]);

  return (
    <IconButton
      icon={FingerprintPattern}
      variant="link"
      size={KEYPAD_BUTTON_SIZE}
      label={t('lock.biometrics.title')}
      onPress={() => unlockWithBiometrics(lock).catch(reportUnexpectedError)}
    />
  );
}

function PinResetButton(): ReactNode {
  const { t } = useTranslation();
  const resetMutation = useMutation({ mutationFn: requestPinReset });

  async function confirmReset(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: Hourglass,
      title: t('lock.reset.title'),
      message: t('lock.reset.message'),
      confirmLabel: t('lock.reset.confirm'),
    });
    if (isConfirmed) resetMutation.mutate();
  }

  return (
    <Button
      isCompact
      variant="link"
      label={t('lock.reset.title')}
      isBusy={resetMutation.isPending}
      onPress={confirmReset}
    />
  );
}

function UnlockLinks({ canReset }: { canReset: boolean }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={tw`flex-row flex-wrap justify-center gap-x-4`}>
      {canReset && <PinResetButton />}
      <Button
        isCompact
        variant="link"
        label={t('journal.getHelp')}
        onPress={() => navigation.navigate('GetHelp')}
      />
    </View>
  );
}

export function UnlockScreen({ lock }: { lock: AppLock }): ReactNode {
  const { t } = useTranslation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isBiometricsEnabled = useIsBiometricsEnabled(lock);
  useFocusEffect(registerUnlockScreen);
  useFocusEffect(hideToast);

  const resetNotice = lock.resetAt && (
    <InlineNotice
      tone="warning"
      icon={Hourglass}
      message={t('lock.reset.pending', { time: formatDateTime(lock.resetAt) })}
    />
  );
  return (
    <Screen>
      {!isTab && <ScreenHeader title={t('lock.locked')} />}
      <CurrentPinEntry
        checkPin={(pin) => checkUnlockPin(lock, pin)}
        message={t('lock.unlockMessage')}
        banner={resetNotice}
        extraKey={isBiometricsEnabled && <BiometricsKey lock={lock} />}
        footer={<UnlockLinks canReset={lock.resetAt === null} />}
        onAccepted={() => unlockApp(lock)}
      />
    </Screen>
  );
}
