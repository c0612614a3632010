/** `speech` is the microphone together with, on iOS, speech recognition. */
export type PermissionKind = 'camera' | 'microphone' | 'notifications' | 'photos' | 'speech';

/** Only the system settings can change `denied`; `undetermined` can still be requested. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
