import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { IconTile } from '../artwork/IconTile';
import { Button } from '../controls/Button';
import { Announcement } from '../text/Announcement';
import { CenteredMessage } from './CenteredMessage';

interface ErrorStateProps {
  icon?: LucideIcon;
  title: string;
  message: string;
  onRetry?(): unknown;
}

export function ErrorState({ icon = CloudAlert, title, message, onRetry }: ErrorStateProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={tw`grow items-center justify-center gap-4 px-4 py-8`}>
      <CenteredMessage artwork={<IconTile icon={icon} size={64} />} title={title} message={message} />
      {onRetry && (
        <Button icon={RotateCw} label={t('common.retry')} style={tw`min-w-44`} onPress={() => onRetry()} />
      )}
      <Announcement message={title} isAnnouncedOnMount />
    </View>
  );
}
