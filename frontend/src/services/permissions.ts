import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import type { PermissionKind, PermissionStatus } from '../platform/permissions';
import { getPlatform } from '../platform/platformServices';
import { askConfirmation } from '../store/dialogs';
import { queryClient } from './api/queryClient';
import { runWithoutLocking } from './lock/autoLock';

/** The key prefix of queries that read a permission. They are read again after each request for one. */
export const PERMISSIONS_KEY = ['permissions'];

const PERMISSION_ICONS = {
  camera: Camera,
  microphone: Mic,
  speech: Mic,
  photos: Images,
  notifications: Bell,
};

/** Always stale, so that it is read again whenever the app returns from the system settings. */
export function usePermissionStatus(kind: PermissionKind): PermissionStatus | undefined {
  return useQuery({
    queryKey: [...PERMISSIONS_KEY, kind],
    queryFn: () => getPlatform().permissions.getStatus(kind),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

/** Requests the permission. When it is denied, explains why it is needed and offers to open Settings. */
export async function ensurePermission(kind: PermissionKind): Promise<boolean> {
  const { permissions } = getPlatform();
  const status = await runWithoutLocking(() => permissions.requestPermission(kind));
  void queryClient.invalidateQueries({ queryKey: PERMISSIONS_KEY });
  if (status === 'granted') return true;

  const shouldOpenSettings = await askConfirmation({
    icon: PERMISSION_ICONS[kind],
    title: t(`common.permissions.${kind}.title`),
    message: t(`common.permissions.${kind}.message`),
    confirmLabel: t('common.permissions.openSettings'),
  });
  if (shouldOpenSettings) await permissions.openSettings();
  return false;
}
