import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { type SvgProps } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';

/** A decorative drawing that fills its parent. Give the parent `overflow-hidden` to round its corners. */
export function SvgBackground(props: SvgProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={[tw`absolute inset-0`, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%" {...props} />
    </View>
  );
}
