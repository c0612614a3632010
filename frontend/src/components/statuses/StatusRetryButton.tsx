import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshStatuses } from '../../services/statuses/statusQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../controls/Button';

/** Shown in a row of statuses or Highlights that failed to load. It is as high as a ring. */
export function StatusRetryButton(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <Button
      isCompact
      icon={RotateCw}
      variant="outlined"
      label={t('social.status.reload')}
      onPress={refreshStatuses}
      style={tw`mx-1.5 min-h-16 max-w-54`}
    />
  );
}
