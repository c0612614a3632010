import { useNavigation } from '@react-navigation/native';
import type { Profile } from '@saanjh/contracts/social/profiles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/artwork/Avatar';
import { Button } from '../../components/controls/Button';
import { FollowButton } from '../../components/people/FollowButton';
import { MessageButton } from '../../components/people/MessageButton';
import { MemberText } from '../../components/text/MemberText';
import { Text } from '../../components/text/Text';
import { useAccount } from '../../hooks/useAccount';
import { formatHandle } from '../../i18n/scripts';
import { useTheme } from '../../theme/ThemeProvider';
import { PROFILE_AVATAR_SIZE, ProfileBanner } from './ProfileBanner';
import { UnblockButton } from './UnblockButton';

function ProfileActions({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (profile.id === useAccount().id)
    return (
      <Button
        isCompact
        variant="outlined"
        label={t('social.profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    );
  if (profile.isBlocked) return <UnblockButton user={profile} />;
  return (
    <>
      <MessageButton userId={profile.id} />
      <FollowButton person={profile} />
    </>
  );
}

export function ProfileHeader({ profile }: { profile: Profile }): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const { displayName, handle, avatarUrl, bio, isFollower } = profile;
  return (
    <>
      <ProfileBanner avatar={<Avatar name={displayName} imageUrl={avatarUrl} size={PROFILE_AVATAR_SIZE} />}>
        {!isLargeText && <ProfileActions profile={profile} />}
      </ProfileBanner>
      <View style={tw`items-start px-4 pt-1`}>
        <Text role="heading" variant="headline" maxScale={1.4} style={tw`max-w-full`}>
          {displayName}
        </Text>
        <View style={tw`max-w-full flex-row flex-wrap items-center gap-x-2`}>
          <Text variant="secondary" color="textSecondary" style={tw`max-w-full`}>
            {formatHandle(handle)}
          </Text>
          {isFollower && (
            <View style={tw`rounded-pill bg-surfaceMuted px-2 py-0.5`}>
              <Text variant="caption" color="textSecondary">
                {t('social.profile.followsYou')}
              </Text>
            </View>
          )}
        </View>
        {bio !== '' && <MemberText text={bio} style={tw`mt-2.5 self-stretch`} />}
        {isLargeText && (
          <View style={tw`max-w-full flex-row flex-wrap gap-x-2 py-3`}>
            <ProfileActions profile={profile} />
          </View>
        )}
      </View>
    </>
  );
}
