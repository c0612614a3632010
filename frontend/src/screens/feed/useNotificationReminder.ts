import { DAY_MS } from '@saanjh/contracts/durations';
import { useQuery } from '@tanstack/react-query';
import { getPlatform } from '../../platform/platformServices';
import { ensurePermission, PERMISSIONS_KEY } from '../../services/permissions';

const STORAGE_KEY = 'notificationReminderDismissedAt';
const DISMISSAL_DURATION_MS = 7 * DAY_MS;

interface NotificationReminder {
  isDue: boolean;
  enableNotifications(): Promise<void>;
  dismissReminder(): Promise<void>;
}

async function isReminderDue(): Promise<boolean> {
  const { permissions, keyValueStore, clock } = getPlatform();
  if ((await permissions.getStatus('notifications')) === 'granted') return false;
  const [dismissedAt] = await keyValueStore.getItems([STORAGE_KEY]);
  return !dismissedAt || clock.getCurrentTime().getTime() - Date.parse(dismissedAt) >= DISMISSAL_DURATION_MS;
}

export function useNotificationReminder(): NotificationReminder {
  // Always stale, so that it is read again whenever the app returns from the system settings.
  const { data: isDue = false, refetch } = useQuery({
    queryKey: [...PERMISSIONS_KEY, 'notificationReminder'],
    queryFn: isReminderDue,
    networkMode: 'always',
    staleTime: 0,
  });

  async function enableNotifications(): Promise<void> {
    await ensurePermission('notifications');
    await refetch();
  }

  async function dismissReminder(): Promise<void> {
    const { keyValueStore, clock } = getPlatform();
    await keyValueStore.setItems([[STORAGE_KEY, clock.getCurrentTime().toISOString()]]);
    await refetch();
  }

  return { isDue, enableNotifications, dismissReminder };
}
