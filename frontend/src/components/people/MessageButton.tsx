import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenDirectChat } from '../../hooks/useOpenDirectChat';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../controls/Button';

export function MessageButton({ userId }: { userId: string }): ReactNode {
  const { isLargeText } = useTheme();
  const { t } = useTranslation();
  const chatMutation = useOpenDirectChat();
  return (
    <Button
      isCompact
      icon={isLargeText ? undefined : MessageCircle}
      variant="outlined"
      label={t('social.profile.message')}
      isBusy={chatMutation.isPending}
      onPress={() => chatMutation.mutate(userId)}
    />
  );
}
