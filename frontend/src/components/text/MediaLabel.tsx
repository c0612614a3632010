import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from './Text';

/** A dark pill over a picture, such as "AI-generated" or "1/6". `style` positions it. */
export function MediaLabel({ label, style }: { label: string; style?: StyleProp<ViewStyle> }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={[tw`absolute rounded-pill bg-scrim px-2.5 py-1`, { pointerEvents: 'none' }, style]}>
      <Text variant="caption" weight="semibold" color="onMedia" maxScale={1.3}>
        {label}
      </Text>
    </View>
  );
}
