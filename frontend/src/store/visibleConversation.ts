import { create } from 'zustand';

/** The conversation whose room is on screen while the app is in the foreground. */
const useVisibleConversationStore = create<{ conversationId: string | null }>(() => ({
  conversationId: null,
}));

export function setVisibleConversation(conversationId: string | null): void {
  useVisibleConversationStore.setState({ conversationId });
}

export function isConversationVisible(conversationId: string): boolean {
  return useVisibleConversationStore.getState().conversationId === conversationId;
}
