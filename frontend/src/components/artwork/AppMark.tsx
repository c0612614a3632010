import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { GradientFill } from './GradientFill';
import { SvgBackground } from './SvgBackground';

/** The app icon in the current theme: the sun on the horizon. */
export function AppMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ width: size, height: size, borderRadius: size / 4, overflow: 'hidden' }}>
      <GradientFill direction="up" />
      <SvgBackground viewBox="0 0 100 100">
        <Path d="M29 51a21 21 0 0 1 42 0z" fill={colors.onMedia} />
        <Path d="M22 59h56M33 69h34M44 79h12" stroke={colors.onMedia} strokeWidth={5} strokeLinecap="round" />
      </SvgBackground>
    </View>
  );
}
