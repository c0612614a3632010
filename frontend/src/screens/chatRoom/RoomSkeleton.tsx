import type { ReactNode } from 'react';
import { Skeleton, SkeletonShape } from '../../components/states/Skeleton';
import { useTheme } from '../../theme/ThemeProvider';

const BUBBLE_CLASS_NAMES = [
  'h-16 w-3/5',
  'h-11 w-2/5',
  'h-14 w-2/3 self-end',
  'h-11 w-1/2',
  'h-11 w-2/5 self-end',
];

export function RoomSkeleton(): ReactNode {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`flex-1 justify-end gap-2 px-4 pb-2`}>
      {BUBBLE_CLASS_NAMES.map((classNames) => (
        <SkeletonShape key={classNames} style={tw.style('rounded-bubble', classNames)} />
      ))}
    </Skeleton>
  );
}
