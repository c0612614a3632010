import { create } from 'zustand';
import type { LifecycleState, Unsubscribe } from '../platform/device';

interface DeviceStatus {
  isOnline: boolean;
  isScreenReaderEnabled: boolean;
  lifecycleState: LifecycleState;
}

export const useDeviceStatus = create<DeviceStatus>(() => ({
  isOnline: true,
  isScreenReaderEnabled: false,
  lifecycleState: 'active',
}));

export function useIsOnline(): boolean {
  return useDeviceStatus((status) => status.isOnline);
}

export function useIsScreenReaderEnabled(): boolean {
  return useDeviceStatus((status) => status.isScreenReaderEnabled);
}

export function isOnline(): boolean {
  return useDeviceStatus.getState().isOnline;
}

export function subscribeToOnlineChange(listener: (isOnline: boolean) => void): Unsubscribe {
  return useDeviceStatus.subscribe((status, previousStatus) => {
    if (status.isOnline !== previousStatus.isOnline) listener(status.isOnline);
  });
}

export function subscribeToForeground(listener: () => void): Unsubscribe {
  return useDeviceStatus.subscribe((status, previousStatus) => {
    if (status.lifecycleState === 'active' && previousStatus.lifecycleState !== 'active') listener();
  });
}
