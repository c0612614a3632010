import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/artwork/Avatar';
import { BackgroundPattern } from '../../components/artwork/BackgroundPattern';
import { Icon } from '../../components/artwork/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/text/Text';
import { useAccount } from '../../hooks/useAccount';
import { formatHandle } from '../../i18n/scripts';
import { useTheme } from '../../theme/ThemeProvider';

export function AccountCard(): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, handle, avatarUrl } = useAccount();
  return (
    <Touchable
      onPress={() => navigation.navigate('EditProfile')}
      style={tw`card flex-row items-center gap-3.5 overflow-hidden p-4`}
    >
      <BackgroundPattern opacity={0.06} />
      {!isLargeText && <Avatar name={displayName} imageUrl={avatarUrl} size={60} />}
      <View style={tw`flex-1`}>
        <Text variant="subheadline">{displayName}</Text>
        <Text variant="secondary" color="textSecondary">
          {formatHandle(handle)}
        </Text>
        <Text variant="secondary" weight="semibold" color="primary" style={tw`mt-0.5`}>
          {t('social.profile.edit')}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" isDirectional />
    </Touchable>
  );
}
