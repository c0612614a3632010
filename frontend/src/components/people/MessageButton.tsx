import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findOrCreateDirectChat } from '../../services/social/directChats';
import { Button } from '../controls/Button';

export function MessageButton({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chatMutation = useMutation({ mutationFn: findOrCreateDirectChat });

  function openChat(): void {
    chatMutation.mutate(userId, {
      onSuccess: ({ id }) => navigation.navigate('ChatRoom', { conversationId: id }),
    });
  }

  return (
    <Button
      isCompact
      icon={MessageCircle}
      variant="outlined"
      label={t('social.profile.message')}
      isBusy={chatMutation.isPending}
      onPress={openChat}
    />
  );
}
