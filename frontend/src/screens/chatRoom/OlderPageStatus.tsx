import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconText } from '../../components/text/IconText';
import { useIsOnline } from '../../store/deviceStatus';
import { useTheme } from '../../theme/ThemeProvider';

export function OlderPageStatus({ hasFailed, onRetry }: { hasFailed: boolean; onRetry(): void }): ReactNode {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View style={tw`min-h-14 items-center justify-center`}>
      {!isOnline && <IconText icon={WifiOff}>{t('common.needsInternet')}</IconText>}
      {isOnline && hasFailed && (
        <Button isCompact variant="outlined" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
      )}
      {isOnline && !hasFailed && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
    </View>
  );
}
