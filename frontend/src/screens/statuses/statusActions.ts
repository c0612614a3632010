import type { Status } from '@saanjh/contracts/social/statuses';
import { isStatusExpired } from '@saanjh/contracts/social/statusRings';
import { t } from 'i18next';
import Trash from 'lucide-react-native/icons/trash';
import { getPlatform } from '../../platform/platformServices';
import { refreshStatuses, updateCachedStatus } from '../../services/statuses/statusQueries';
import { deleteStatus, removeHighlight } from '../../services/statuses/statusWrites';
import { askConfirmation } from '../../store/dialogs';
import { showReportSheet } from '../../store/reportSheet';

export function reportStatus({ id }: Status): void {
  showReportSheet({
    targetType: 'status',
    targetId: id,
    onSubmit: () => updateCachedStatus(id, null),
    onFailure: () => void refreshStatuses(),
  });
}

export async function confirmStatusDeletion(status: Status): Promise<void> {
  const isConfirmed = await askConfirmation({
    icon: Trash,
    title: t('social.status.deleteTitle'),
    message: t('social.status.deleteMessage'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
  if (isConfirmed) await deleteStatus(status.id);
}

/** An expired status exists only as a Highlight, so removing it is a deletion. */
export function requestHighlightRemoval(status: Status): Promise<void> {
  return isStatusExpired(status, getPlatform().clock.getCurrentTime())
    ? confirmStatusDeletion(status)
    : removeHighlight(status.id);
}
