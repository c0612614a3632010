import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Skeleton, SkeletonShape } from '../states/Skeleton';

function CardShape({ hasPhoto }: { hasPhoto?: boolean }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`card gap-3 p-4`}>
      <View style={tw`flex-row items-center gap-2.5`}>
        <SkeletonShape style={tw`h-10 w-10 rounded-avatar`} />
        <View style={tw`flex-1 gap-2`}>
          <SkeletonShape style={tw`w-2/5`} />
          <SkeletonShape style={tw`h-2.5 w-1/4`} />
        </View>
      </View>
      <SkeletonShape />
      <SkeletonShape style={tw`w-3/5`} />
      {hasPhoto && <SkeletonShape style={tw`h-48`} />}
    </View>
  );
}

export function PostsSkeleton(): ReactNode {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`gap-3 px-4`}>
      <CardShape hasPhoto />
      <CardShape />
    </Skeleton>
  );
}
