import { useNavigation } from '@react-navigation/native';
import type { Community } from '@saanjh/contracts/chat/communities';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Landscape } from '../../components/artwork/Landscape';
import { CommunityCounts } from '../../components/chat/CommunityCounts';
import { Touchable } from '../../components/controls/Touchable';
import { CountBadge } from '../../components/text/CountBadge';
import { IconText } from '../../components/text/IconText';
import { MemberText } from '../../components/text/MemberText';
import { Text } from '../../components/text/Text';
import { getCommunityPalette } from '../../theme/communityPalettes';
import { useTheme } from '../../theme/ThemeProvider';

export function CommunityCard({ community }: { community: Community }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, description, status, pendingRequestCount } = community;

  return (
    <Touchable
      onPress={() => navigation.navigate('Community', { communityId: id })}
      style={tw`card mb-3 gap-2.5 p-3.5`}
    >
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`h-13 w-13 overflow-hidden rounded-tile`}>
          <Landscape palette={getCommunityPalette(name)} />
        </View>
        <View style={tw`flex-1 items-start gap-0.5`}>
          <Text variant="section" numberOfLines={2} maxScale={1.4}>
            {name}
          </Text>
          <CommunityCounts community={community} />
        </View>
        <CountBadge count={pendingRequestCount} />
      </View>
      {description !== '' && <MemberText text={description} color="textSecondary" numberOfLines={2} />}
      {status === 'pending' && (
        <IconText icon={Hourglass} color="primary" weight="semibold">
          {t('chat.communities.requested')}
        </IconText>
      )}
    </Touchable>
  );
}
