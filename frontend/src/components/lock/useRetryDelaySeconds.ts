import { SECOND_MS } from '@saanjh/contracts/durations';
import { useEffect, useReducer } from 'react';
import { useLockStore } from '../../services/lock/lockState';
import { useIsOnline } from '../../store/deviceStatus';

/** Counts down to the next allowed PIN attempt: by the server's delay while online, and by the phone's own offline. */
export function useRetryDelaySeconds(): number {
  const isOnline = useIsOnline();
  const retryTime = useLockStore((state) => (isOnline ? state.serverRetryTime : state.deviceRetryTime));
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const remainingSeconds = Math.max(Math.ceil((retryTime - performance.now()) / SECOND_MS), 0);
  const isDelayed = remainingSeconds > 0;

  useEffect(() => {
    if (!isDelayed) return;
    const timer = setInterval(forceRender, SECOND_MS);
    return () => clearInterval(timer);
  }, [isDelayed]);

  return remainingSeconds;
}
