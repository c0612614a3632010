import { t } from 'i18next';
import LogOut from 'lucide-react-native/icons/log-out';
import { askConfirmation } from '../../store/dialogs';
import { getOutboxItems } from '../outbox/outboxStorage';
import { signOut } from '../session/authentication';
import { countDrafts } from '../storage/drafts';

export async function confirmSignOut(): Promise<void> {
  const unsentCount = getOutboxItems().length + countDrafts();
  const hasUnsentItems = unsentCount > 0;
  const isConfirmed = await askConfirmation({
    icon: LogOut,
    title: t('settings.signOut.title'),
    message: hasUnsentItems
      ? t('settings.signOut.unsent', { count: unsentCount })
      : t('settings.signOut.message'),
    confirmLabel: t(hasUnsentItems ? 'settings.signOut.discard' : 'settings.signOut.action'),
    isDestructive: hasUnsentItems,
  });
  if (isConfirmed) await signOut();
}
