import type { ServerEvent } from '@saanjh/contracts/realtime';
import type { EventBus } from './eventBus';

export const USER_EVENT_TOPIC = 'user.event';
export const SESSION_ENDED_TOPIC = 'session.ended';

export interface UserEvent {
  userIds: string[];
  event: ServerEvent;
}

export interface SessionEnded {
  userId: string;
  /** Absent when every session of the user has ended. */
  sessionId?: string;
}

/** Sends `event` to every open socket of `userIds`, on any process. Call it after the transaction has committed. */
export function sendToUsers(eventBus: EventBus, userIds: string[], event: ServerEvent): void {
  if (userIds.length > 0) eventBus.publish(USER_EVENT_TOPIC, { userIds, event } satisfies UserEvent);
}

export function closeSessionSockets(eventBus: EventBus, session: SessionEnded): void {
  eventBus.publish(SESSION_ENDED_TOPIC, session);
}
