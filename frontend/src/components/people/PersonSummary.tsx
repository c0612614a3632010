import type { UserSummary } from '@saanjh/contracts/account/users';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatHandle } from '../../i18n/scripts';
import { useTheme } from '../../theme/ThemeProvider';
import { Avatar } from '../artwork/Avatar';
import { Text } from '../text/Text';

/** A member's avatar, name and handle. `children` go under the handle. */
export const PersonSummary = memo(function PersonSummary({
  person,
  children,
}: {
  person: UserSummary;
  children?: ReactNode;
}): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 flex-row items-center gap-3`}>
      <Avatar name={person.displayName} imageUrl={person.avatarUrl} size={48} />
      <View style={tw`flex-1 items-start`}>
        <Text weight="semibold" numberOfLines={2}>
          {person.displayName}
        </Text>
        <Text variant="secondary" color="textSecondary" maxScale={1.5} style={tw`max-w-full`}>
          {formatHandle(person.handle)}
        </Text>
        {children}
      </View>
    </View>
  );
});
