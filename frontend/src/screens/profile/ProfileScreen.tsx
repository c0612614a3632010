import type { Profile } from '@saanjh/contracts/social/profiles';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { ErrorState } from '../../components/states/ErrorState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { isolateText } from '../../i18n/scripts';
import type { ScreenProps } from '../../navigation/routes';
import { isProfileUnavailable, useProfileQuery } from '../../services/social/profileQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { FollowCounts } from './FollowCounts';
import { HighlightRings } from './HighlightRings';
import { ProfileFallback } from './ProfileFallback';
import { ProfileHeader } from './ProfileHeader';
import { ProfilePosts } from './ProfilePosts';
import { ProfileTopBar } from './ProfileTopBar';

const OPAQUE_TOP_BAR_OFFSET = 40;

function LoadedProfile({ profile, hasCounts }: { profile: Profile; hasCounts: boolean }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [isScrolled, setIsScrolled] = useState(false);
  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) =>
    setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_TOP_BAR_OFFSET);

  return (
    <Screen hasTopArtwork>
      <ProfileTopBar profile={profile} isOpaque={isScrolled} />
      {profile.isBlocked ? (
        <ScrollView onScroll={handleScroll} contentContainerStyle={tw`grow`}>
          <ProfileHeader profile={profile} />
          <ErrorState
            icon={Ban}
            title={t('social.block.done', { name: isolateText(profile.displayName) })}
            message={t('social.block.effect')}
          />
        </ScrollView>
      ) : (
        <ProfilePosts userId={profile.id} onScroll={handleScroll}>
          <ProfileHeader profile={profile} />
          <View style={tw`min-h-9.5`}>{hasCounts && <FollowCounts profile={profile} />}</View>
          <HighlightRings userId={profile.id} />
          <OfflineNotice />
        </ProfilePosts>
      )}
    </Screen>
  );
}

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactNode {
  const query = useProfileQuery(route.params.userId);
  const profile = query.data;
  if (!profile || isProfileUnavailable(query.error)) return <ProfileFallback query={query} />;

  // The member's own profile starts from their account, which has no counts.
  const hasCounts = query.dataUpdatedAt > 0;
  // The key resets the scroll state and the selected tab along with the list.
  return <LoadedProfile key={`${profile.id}:${profile.isBlocked}`} profile={profile} hasCounts={hasCounts} />;
}
