import { useFocusEffect } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { registerPrivateScreen, useLockStore } from '../../services/lock/lockState';
import { UnlockScreen } from './UnlockScreen';

function PrivateScreen({ children }: { children: ReactNode }): ReactNode {
  useFocusEffect(registerPrivateScreen);
  return children;
}

/**
 * Wraps a whole screen. While the app is locked, `children` are not mounted and the PIN pad takes their place. With
 * or without a lock, they are covered in the app switcher.
 */
function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { lock } = useAccount();
  const unlockedPinId = useLockStore((state) => state.unlockedPinId);
  if (lock && lock.pinId !== unlockedPinId) return <UnlockScreen lock={lock} />;
  return <PrivateScreen>{children}</PrivateScreen>;
}

export function withLockGate<Props extends object>(
  ScreenComponent: ComponentType<Props>,
): ComponentType<Props> {
  return function GatedScreen(props) {
    return (
      <LockGate>
        <ScreenComponent {...props} />
      </LockGate>
    );
  };
}
