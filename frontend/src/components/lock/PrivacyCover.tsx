import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLockStore } from '../../services/lock/lockState';
import { useDeviceStatus } from '../../store/deviceStatus';
import { useTheme } from '../../theme/ThemeProvider';
import { AppMark } from '../artwork/AppMark';
import { BackgroundPattern } from '../artwork/BackgroundPattern';
import { Text } from '../text/Text';

/** Hides a private screen while the app is not active. Each native modal needs its own, since it is drawn on top. */
export function PrivacyCover(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isActive = useDeviceStatus((status) => status.lifecycleState === 'active');
  const hasPrivateScreen = useLockStore((state) => state.privateScreenCount > 0);
  if (isActive || !hasPrivateScreen) return null;
  return (
    <View testID="privacy-cover" style={tw`absolute inset-0 items-center justify-center gap-3 bg-background`}>
      <BackgroundPattern />
      <AppMark size={88} />
      <Text variant="wordmark">{t('common.appName')}</Text>
    </View>
  );
}
