import { useNavigation } from '@react-navigation/native';
import type { UserSummary } from '@saanjh/contracts/account/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';
import { PersonSummary } from './PersonSummary';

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
        style={tw.style('flex-row', isLargeText ? 'self-stretch' : 'flex-1')}
      >
        <PersonSummary person={person}>
          {person.bio ? (
            <Text variant="secondary" numberOfLines={1}>
              {person.bio}
            </Text>
          ) : null}
        </PersonSummary>
      </Touchable>
      {/* Keyed, so that a recycled row does not keep the previous member's pending state. */}
      <View key={person.id} style={!isLargeText && tw`max-w-2/5`}>
        {trailing}
      </View>
    </View>
  );
}
