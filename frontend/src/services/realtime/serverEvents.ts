import type { ServerEvent, ServerEventOfType } from '@saanjh/contracts/realtime';
import type { Unsubscribe } from '../../platform/device';

const listeners = new Set<(event: ServerEvent) => void>();

/** `ready` arrives after every connect and reconnect. Events sent while the socket was down are lost: resync then. */
export function subscribeToServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  listener: (event: ServerEventOfType<Type>) => unknown,
): Unsubscribe {
  function filterEvent(event: ServerEvent): void {
    if (event.type === type) listener(event as ServerEventOfType<Type>);
  }
  listeners.add(filterEvent);
  return () => void listeners.delete(filterEvent);
}

export function dispatchServerEvent(event: ServerEvent): void {
  listeners.forEach((listener) => listener(event));
}
