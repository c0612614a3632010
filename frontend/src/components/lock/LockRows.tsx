import { useNavigation } from '@react-navigation/native';
import type { AppLock } from '@saanjh/contracts/account/lock';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import {
  disableBiometrics,
  enableBiometrics,
  useIsBiometricsAvailable,
} from '../../services/lock/biometrics';
import { useIsBiometricsEnabled } from '../../services/lock/deviceLock';
import { showErrorToast } from '../../store/toasts';
import { ListRow } from '../layout/ListRow';
import { SwitchRow } from '../layout/SwitchRow';

function BiometricsRow({ lock }: { lock: AppLock }): ReactNode {
  const { t } = useTranslation();
  const isAvailable = useIsBiometricsAvailable();
  const isEnabled = useIsBiometricsEnabled(lock);
  if (!isAvailable && !isEnabled) return null;
  return (
    <SwitchRow
      icon={FingerprintPattern}
      title={t('lock.biometrics.title')}
      subtitle={t('lock.biometrics.subtitle')}
      isOn={isEnabled}
      onChange={(isOn) => (isOn ? enableBiometrics(lock) : disableBiometrics(lock)).catch(showErrorToast)}
    />
  );
}

/** The lock's settings, for a `ListGroup` on a screen that is behind `LockGate`. */
export function LockRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lock } = useAccount();
  return (
    <>
      <SwitchRow
        icon={LockKeyhole}
        title={t('lock.title')}
        subtitle={t('lock.subtitle')}
        isOn={lock !== null}
        onChange={(isOn) => (isOn ? navigation.navigate('PinSetup') : navigation.navigate('PinRemoval'))}
      />
      {lock && <BiometricsRow lock={lock} />}
      {lock && (
        <ListRow
          icon={RectangleEllipsis}
          title={t('lock.changePin')}
          onPress={() => navigation.navigate('PinSetup')}
        />
      )}
    </>
  );
}
