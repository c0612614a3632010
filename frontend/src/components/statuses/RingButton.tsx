import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { GradientFill } from '../artwork/GradientFill';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';

export const RING_CONTENT_SIZE = 54;
const STROKE_WIDTH = 2.5;

interface RingButtonProps {
  /** Shown under the ring. */
  caption: string;
  /** What a screen reader says. */
  label: string;
  isUnviewed?: boolean;
  onPress(): void;
  children: ReactNode;
}

/** A status or Highlight in a row: a picture in a ring, which takes the theme's gradient while it is unviewed. */
export function RingButton({ caption, label, isUnviewed, onPress, children }: RingButtonProps): ReactNode {
  const { tw, radii } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={tw`w-19 items-center gap-1`}>
      <View
        style={[
          tw`overflow-hidden bg-border`,
          { padding: STROKE_WIDTH, borderRadius: radii.avatar + 2 * STROKE_WIDTH },
        ]}
      >
        {isUnviewed && <GradientFill />}
        <View
          style={[tw`bg-background`, { padding: STROKE_WIDTH, borderRadius: radii.avatar + STROKE_WIDTH }]}
        >
          <View
            style={[
              tw`items-center justify-center overflow-hidden rounded-avatar bg-primarySubtle`,
              { width: RING_CONTENT_SIZE, height: RING_CONTENT_SIZE },
            ]}
          >
            {children}
          </View>
        </View>
      </View>
      <Text
        variant="caption"
        color={isUnviewed ? 'text' : 'textSecondary'}
        numberOfLines={1}
        maxScale={1.3}
        style={tw`px-0.5`}
      >
        {caption}
      </Text>
    </Touchable>
  );
}
