import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { usePulseStyle } from '../../hooks/usePulseStyle';
import { useTheme } from '../../theme/ThemeProvider';

const PULSE_KEYFRAMES = { to: { opacity: 0.65 } };
const ROW_TITLE_WIDTHS = ['w-2/5', 'w-3/5', 'w-1/3', 'w-1/2', 'w-2/5', 'w-3/5'];

/** Pulses its children, which are `SkeletonShape`s laid out like the content that is loading. */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const pulseStyle = usePulseStyle(PULSE_KEYFRAMES);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

/** A line of text by default; `style` gives it another size or radius. */
export function SkeletonShape({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { tw } = useTheme();
  return <View style={[tw`h-3 rounded-tile bg-border opacity-70`, style]} />;
}

/** Rows of an avatar and two lines. */
export function RowsSkeleton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { tw } = useTheme();
  return (
    <Skeleton style={style}>
      {ROW_TITLE_WIDTHS.map((widthClassName, index) => (
        <View key={index} style={tw`flex-row items-center gap-3 py-3`}>
          <SkeletonShape style={tw`h-12 w-12 rounded-avatar`} />
          <View style={tw`flex-1 gap-2.5`}>
            <SkeletonShape style={tw.style(widthClassName)} />
            <SkeletonShape style={tw`h-2.5 w-4/5`} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
