import type { Profile } from '@saanjh/contracts/social/profiles';
import type { UseQueryResult } from '@tanstack/react-query';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/artwork/Icon';
import { BackButton } from '../../components/layout/BackButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ErrorState } from '../../components/states/ErrorState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { Skeleton, SkeletonShape } from '../../components/states/Skeleton';
import { isProfileUnavailable } from '../../services/social/profileQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { PROFILE_AVATAR_SIZE, ProfileBanner } from './ProfileBanner';

function ProfileSkeleton(): ReactNode {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`gap-3 pt-2`}>
      <SkeletonShape style={tw`h-5 w-1/2`} />
      <SkeletonShape style={tw`w-1/4`} />
      <SkeletonShape style={tw`my-2 w-4/5`} />
      <SkeletonShape style={tw`h-11`} />
      <SkeletonShape style={tw`h-64 rounded-card`} />
    </Skeleton>
  );
}

/** The profile screen while it is loading, or when the profile cannot be shown. */
export function ProfileFallback({ query }: { query: UseQueryResult<Profile> }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const avatar = (
    <View
      style={[
        tw`items-center justify-center rounded-avatar bg-surfaceMuted`,
        { width: PROFILE_AVATAR_SIZE, height: PROFILE_AVATAR_SIZE },
      ]}
    >
      <Icon icon={UserRound} size={34} color="textSecondary" />
    </View>
  );
  return (
    <Screen hasTopArtwork>
      <ProfileBanner avatar={avatar} />
      <BackButton style={[tw`absolute start-3.5 mt-2`, { top }]} />
      <ScrollContent>
        {isProfileUnavailable(query.error) ? (
          <ErrorState
            icon={UserRoundX}
            title={t('social.profile.unavailable')}
            message={t('errors.user_blocked')}
          />
        ) : (
          <QueryFallback query={query} skeleton={<ProfileSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
