import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Landscape } from '../../components/artwork/Landscape';
import { useTheme } from '../../theme/ThemeProvider';

const STAMP_ROTATION = { transform: [{ rotate: '4deg' }] };

export function LetterStamp(): ReactNode {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={[tw`border-2 border-dotted border-border bg-surfaceMuted p-1`, STAMP_ROTATION]}>
      <View style={tw`h-16 w-13 overflow-hidden`}>
        <Landscape />
      </View>
    </View>
  );
}
