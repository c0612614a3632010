import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** An unread count. Renders nothing for zero. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactNode {
  const { tw } = useTheme();
  if (count === 0) return null;
  return (
    <View style={[tw`min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5`, style]}>
      <Text variant="micro" color="onPrimary">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
