import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshStatuses } from '../../services/statuses/statusQueries';
import { Icon } from '../artwork/Icon';
import { RingButton } from './RingButton';

/** Shown in a row of statuses or Highlights that failed to load. */
export function RetryRing(): ReactNode {
  const { t } = useTranslation();
  return (
    <RingButton caption={t('common.retry')} label={t('social.status.reload')} onPress={refreshStatuses}>
      <Icon icon={RotateCw} color="primary" />
    </RingButton>
  );
}
