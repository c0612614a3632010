import type { ReactNode } from 'react';
import { AppMark } from '../../components/artwork/AppMark';
import { Skeleton } from '../../components/states/Skeleton';
import { useTheme } from '../../theme/ThemeProvider';

/** Shown after sign-in, while the account loads for the first time on this phone. */
export function LaunchIndicator(): ReactNode {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`flex-1 items-center justify-center`}>
      <AppMark size={88} />
    </Skeleton>
  );
}
