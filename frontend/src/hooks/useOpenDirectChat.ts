import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@saanjh/contracts/chat/conversations';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { findOrCreateDirectChat } from '../services/chat/conversationActions';

/** `mutate(userId)` opens the direct chat with that member, and creates it if needed. */
export function useOpenDirectChat(): UseMutationResult<Conversation, Error, string> {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: findOrCreateDirectChat,
    onSuccess: ({ id }) => navigation.navigate('ChatRoom', { conversationId: id }),
  });
}
