import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { PermissionKind, Permissions, PermissionStatus } from '../permissions';

type SystemPermissions = Record<Exclude<PermissionKind, 'notifications'>, Permission[]>;

const IOS_PERMISSIONS: SystemPermissions = {
  camera: [PERMISSIONS.IOS.CAMERA],
  microphone: [PERMISSIONS.IOS.MICROPHONE],
  photos: [PERMISSIONS.IOS.PHOTO_LIBRARY],
  speech: [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION],
};

const ANDROID_PERMISSIONS: SystemPermissions = {
  camera: [PERMISSIONS.ANDROID.CAMERA],
  microphone: [PERMISSIONS.ANDROID.RECORD_AUDIO],
  // The system photo picker needs no permission.
  photos: [],
  speech: [PERMISSIONS.ANDROID.RECORD_AUDIO],
};

const SYSTEM_PERMISSIONS = Platform.OS === 'android' ? ANDROID_PERMISSIONS : IOS_PERMISSIONS;

// The library's `denied` means that the prompt can still be shown. Android reveals `blocked` only to a request.
const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

/** Stops at the first permission that is not granted, so that a refusal is not followed by another prompt. */
async function resolveStatus(
  permissions: Permission[],
  getSystemStatus: (permission: Permission) => Promise<SystemStatus>,
): Promise<PermissionStatus> {
  for (const permission of permissions) {
    const status = STATUS_BY_SYSTEM_STATUS[await getSystemStatus(permission)];
    if (status !== 'granted') return status;
  }
  return 'granted';
}

export const nativePermissions: Permissions = {
  async getStatus(kind) {
    if (kind !== 'notifications') return resolveStatus(SYSTEM_PERMISSIONS[kind], check);
    const { status } = await checkNotifications();
    return STATUS_BY_SYSTEM_STATUS[status];
  },

  async requestPermission(kind) {
    if (kind !== 'notifications') return resolveStatus(SYSTEM_PERMISSIONS[kind], request);
    const { status } = await requestNotifications(['alert', 'sound']);
    return STATUS_BY_SYSTEM_STATUS[status];
  },

  openSettings: () => openSettings('application'),
};
