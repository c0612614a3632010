import { useNavigation } from '@react-navigation/native';
import type { UserSummary } from '@saanjh/contracts/account/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatHandle } from '../../i18n/scripts';
import { useTheme } from '../../theme/ThemeProvider';
import { Avatar } from '../artwork/Avatar';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';

interface PersonRowProps {
  person: UserSummary & { bio?: string };
  /** A compact button, such as Follow. */
  trailing?: ReactNode;
}

/** A member in a list. A tap opens their profile. */
export function PersonRow({ person, trailing }: PersonRowProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={tw.style('gap-x-3 py-2.5', isLargeText ? 'items-end' : 'flex-row items-center')}>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Profile', { userId: person.id })}
        style={tw.style('flex-row items-center gap-3', isLargeText ? 'self-stretch' : 'flex-1')}
      >
        <Avatar name={person.displayName} imageUrl={person.avatarUrl} size={48} />
        <View style={tw`flex-1 items-start`}>
          <Text weight="semibold" numberOfLines={2}>
            {person.displayName}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {formatHandle(person.handle)}
          </Text>
          {person.bio ? (
            <Text variant="secondary" numberOfLines={1}>
              {person.bio}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {/* Keyed, so that a recycled row does not keep the previous member's pending state. */}
      <View key={person.id} style={!isLargeText && tw`max-w-2/5`}>
        {trailing}
      </View>
    </View>
  );
}
