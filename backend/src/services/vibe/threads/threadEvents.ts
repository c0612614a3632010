import type { Context } from '../../../context';
import { sendToUsers } from '../../../realtime/userEvents';

function getStopTopic(userId: string): string {
  return `vibe.stop:${userId}`;
}

/** Stops the answer with `targetId`, or every answer in the thread with it, on whichever process writes them. */
export function publishStop(context: Context, userId: string, targetId: string): void {
  context.eventBus.publish(getStopTopic(userId), targetId);
}

/** Returns a function that unsubscribes. */
export function subscribeToStop(
  context: Context,
  userId: string,
  onStop: (targetId: string) => void,
): () => void {
  return context.eventBus.subscribe(getStopTopic(userId), onStop);
}

export function publishThreadChange(context: Context, userId: string, threadId: string): void {
  sendToUsers(context.eventBus, [userId], { type: 'vibe.changed', threadId });
}
