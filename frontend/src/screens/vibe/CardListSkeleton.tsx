import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonShape } from '../../components/states/Skeleton';
import { useTheme } from '../../theme/ThemeProvider';

const TITLE_WIDTHS = ['w-4/5', 'w-1/2', 'w-2/3', 'w-3/5'];

/** The shape of the thread and memory rows. */
export function CardListSkeleton({ hasIcons = false }: { hasIcons?: boolean }): ReactNode {
  const { tw } = useTheme();

  return (
    <Skeleton style={tw`gap-2`}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={tw`card h-17 flex-row items-center gap-3 px-4`}>
          {hasIcons && <SkeletonShape style={tw`h-9 w-9`} />}
          <View style={tw`flex-1 gap-2.5`}>
            <SkeletonShape style={tw.style(titleWidth)} />
            <SkeletonShape style={tw`h-2.5 w-1/4`} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
