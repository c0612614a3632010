import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../text/Text';

/** A card of `ListRow`s and `SwitchRow`s, under an optional title. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      {title !== undefined && (
        <Text
          role="heading"
          variant="secondary"
          weight="semibold"
          color="textSecondary"
          style={tw`mt-2 px-1`}
        >
          {title}
        </Text>
      )}
      <View style={tw`card overflow-hidden`}>
        {/* Every row draws a divider above itself; this offset hides the first one. */}
        <View style={tw`-mt-px`}>{children}</View>
      </View>
    </View>
  );
}
