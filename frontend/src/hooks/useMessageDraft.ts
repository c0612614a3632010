import { useTextDraft } from './useDraft';

export function useMessageDraft(conversationId: string): [string, (text: string) => void] {
  return useTextDraft(`message/${conversationId}`);
}
