import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GradientFill } from '../../components/artwork/GradientFill';
import { useTheme } from '../../theme/ThemeProvider';

/** A sheet of paper with the gradient along its top edge. */
export function LetterPaper({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={[tw`card overflow-hidden`, style]}>
      <View style={tw`h-1.5`}>
        <GradientFill direction="right" />
      </View>
      {children}
    </View>
  );
}
