import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Profile } from '@saanjh/contracts/social/profiles';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/controls/IconButton';
import { BackButton } from '../../components/layout/BackButton';
import { Text } from '../../components/text/Text';
import { useAccount } from '../../hooks/useAccount';
import { confirmBlock } from '../../services/social/blocks';
import { showMenu } from '../../store/dialogs';
import { showReportSheet } from '../../store/reportSheet';
import { FADE_DURATION_MS } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeProvider';

function ProfileMenuButton({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = [
    {
      icon: Flag,
      label: t('common.report'),
      onSelect: () => showReportSheet({ targetType: 'user', targetId: profile.id }),
    },
    !profile.isBlocked && {
      icon: Ban,
      label: t('social.block.action'),
      isDestructive: true,
      onSelect: () => confirmBlock(profile),
    },
  ];
  return profile.id === useAccount().id ? (
    <IconButton
      icon={Settings}
      label={t('social.profile.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  ) : (
    <IconButton
      icon={Ellipsis}
      label={t('common.moreOptions')}
      onPress={() => showMenu({ title: profile.displayName, items })}
    />
  );
}

/** Floats over the banner, and becomes an opaque header with the name once the banner has scrolled away. */
export function ProfileTopBar({ profile, isOpaque }: { profile: Profile; isOpaque: boolean }): ReactNode {
  const { tw, mode } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[tw`absolute inset-x-0 top-0 z-10`, { paddingTop: insets.top }]}>
      {isOpaque && isFocused && mode === 'light' && <StatusBar barStyle="dark-content" />}
      {isOpaque && (
        <Animated.View
          entering={FadeIn.duration(FADE_DURATION_MS)}
          style={tw`absolute inset-0 border-b border-border bg-background`}
        />
      )}
      <View style={tw`min-h-15 flex-row items-center gap-2 px-3.5`}>
        <BackButton />
        <Text variant="section" align="center" numberOfLines={1} maxScale={1.3} style={tw`flex-1`}>
          {isOpaque && profile.displayName}
        </Text>
        <ProfileMenuButton profile={profile} />
      </View>
    </View>
  );
}
