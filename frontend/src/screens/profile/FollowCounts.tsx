import { useNavigation } from '@react-navigation/native';
import type { Profile } from '@saanjh/contracts/social/profiles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { EmphasizedText } from '../../components/text/EmphasizedText';
import { formatNumber } from '../../i18n/numbers';
import { useTheme } from '../../theme/ThemeProvider';

export function FollowCounts({ profile }: { profile: Profile }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, displayName, followerCount, followingCount } = profile;
  const links = [
    {
      kind: 'followers',
      count: followerCount,
      label: t('social.profile.followerCount', { count: followerCount }),
    },
    {
      kind: 'following',
      count: followingCount,
      label: t('social.profile.followingCount', { amount: followingCount }),
    },
  ] as const;
  return (
    <View style={tw`-mt-1.5 flex-row flex-wrap gap-x-4 px-4`}>
      {links.map(({ kind, count, label }) => (
        <Touchable
          key={kind}
          role="link"
          onPress={() => navigation.navigate('FollowList', { userId, displayName, kind })}
          style={tw`min-h-11 max-w-full justify-center`}
        >
          <EmphasizedText
            text={label}
            emphasis={formatNumber(count)}
            variant="secondary"
            color="textSecondary"
            maxScale={1.5}
          />
        </Touchable>
      ))}
    </View>
  );
}
