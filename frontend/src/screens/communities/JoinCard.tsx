import { useMutation } from '@tanstack/react-query';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/artwork/IconTile';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/text/Text';
import { requestToJoin, withdrawJoinRequest } from '../../services/chat/communityActions';
import { useTheme } from '../../theme/ThemeProvider';

interface JoinCardProps {
  communityId: string;
  status: 'none' | 'pending' | 'rejected';
}

export function JoinCard({ communityId, status }: JoinCardProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const isPending = status === 'pending';
  const requestMutation = useMutation({ mutationFn: isPending ? withdrawJoinRequest : requestToJoin });

  return (
    <View style={tw`card gap-4 p-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        {!isLargeText && <IconTile icon={isPending ? Hourglass : LockIcon} size={40} />}
        <Text aria-live="polite" style={tw`flex-1`}>
          {t(`chat.communities.access.${status}`)}
        </Text>
      </View>
      <Button
        variant={isPending ? 'secondary' : 'primary'}
        label={t(isPending ? 'chat.communities.withdraw' : 'chat.communities.requestToJoin')}
        isBusy={requestMutation.isPending}
        onPress={() => requestMutation.mutate(communityId)}
      />
    </View>
  );
}
