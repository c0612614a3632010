import type { Community } from '@saanjh/contracts/chat/communities';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Landscape } from '../../components/artwork/Landscape';
import { CommunityCounts } from '../../components/chat/CommunityCounts';
import { RolePill } from '../../components/chat/RolePill';
import { MemberText } from '../../components/text/MemberText';
import { getCommunityPalette } from '../../theme/communityPalettes';
import { useTheme } from '../../theme/ThemeProvider';

export function CommunityBanner({ community }: { community: Community }): ReactNode {
  const { tw } = useTheme();
  const { name, description, role } = community;
  return (
    <View style={tw`card overflow-hidden`}>
      <View style={tw`h-40 items-end overflow-hidden p-3`}>
        <Landscape palette={getCommunityPalette(name)} />
        <RolePill memberRole={role} />
      </View>
      <View style={tw`gap-2 p-4`}>
        <MemberText role="heading" text={name} variant="headline" />
        {description !== '' && <MemberText text={description} />}
        <CommunityCounts community={community} />
      </View>
    </View>
  );
}
