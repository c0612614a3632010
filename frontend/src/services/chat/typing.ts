import { SECOND_MS } from '@saanjh/contracts/durations';
import type { ServerEventOfType } from '@saanjh/contracts/realtime';
import { create } from 'zustand';
import { sendClientEvent } from '../realtime/socketConnection';

const SEND_INTERVAL_MS = 3 * SECOND_MS;
const TYPING_TIMEOUT_MS = 5 * SECOND_MS;

type Typist = ServerEventOfType<'typing'>;

/** The member who typed last in each conversation, by conversation id. */
const useTypingStore = create<Record<string, Typist | undefined>>(() => ({}));
const throttledConversationIds = new Set<string>();

export function clearTypist(conversationId: string): void {
  useTypingStore.setState({ [conversationId]: undefined });
}

export function showTypist(typist: Typist): void {
  const { conversationId } = typist;
  useTypingStore.setState({ [conversationId]: typist });
  setTimeout(() => {
    if (useTypingStore.getState()[conversationId] === typist) clearTypist(conversationId);
  }, TYPING_TIMEOUT_MS);
}

export function useTypistName(conversationId: string): string | undefined {
  return useTypingStore((typists) => typists[conversationId]?.displayName);
}

/** Call it on every keystroke; it sends at most one event per interval. */
export function sendTyping(conversationId: string): void {
  if (throttledConversationIds.has(conversationId)) return;
  throttledConversationIds.add(conversationId);
  setTimeout(() => throttledConversationIds.delete(conversationId), SEND_INTERVAL_MS);
  sendClientEvent({ type: 'typing', conversationId });
}
