import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { useTheme } from '../../theme/ThemeProvider';

export function OlderPageStatus({ hasFailed, onRetry }: { hasFailed: boolean; onRetry(): void }): ReactNode {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={tw`min-h-14 items-center justify-center`}>
      {hasFailed ? (
        <Button isCompact variant="outlined" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
    </View>
  );
}
