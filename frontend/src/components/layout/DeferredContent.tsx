import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, so that the tap that led to them gets its response first. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
