import type { Community } from '@saanjh/contracts/chat/communities';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { IconText } from '../text/IconText';

export function CommunityCounts({ community }: { community: Community }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={tw`max-w-full flex-row flex-wrap gap-x-3`}>
      <IconText icon={Users} maxScale={1.4}>
        {t('chat.memberCount', { count: community.memberCount })}
      </IconText>
      <IconText icon={MessagesSquare} maxScale={1.4}>
        {t('chat.communities.groupCount', { count: community.groupCount })}
      </IconText>
    </View>
  );
}
