import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueryFallback } from '../../components/states/QueryFallback';
import { Skeleton, SkeletonShape } from '../../components/states/Skeleton';
import { syncJournalInBackground, useJournalSyncStore } from '../../services/journal/journalSync';
import { useDeferredStore } from '../../store/deferredStore';
import { useTheme } from '../../theme/ThemeProvider';

function CardsSkeleton(): ReactNode {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`gap-3`}>
      {['w-2/5', 'w-1/2', 'w-1/3'].map((titleWidth) => (
        <View key={titleWidth} style={tw`card gap-3 p-4`}>
          <View style={tw`flex-row items-center gap-2.5`}>
            <SkeletonShape style={tw`h-8 w-8 rounded-pill`} />
            <SkeletonShape style={tw.style(titleWidth)} />
          </View>
          <SkeletonShape />
          <SkeletonShape style={tw`w-4/5`} />
        </View>
      ))}
    </Skeleton>
  );
}

interface JournalBoundaryProps {
  children: ReactNode;
  /** Also waits for a successful sync, for `children` that say that a record does not exist. */
  waitsForSync?: boolean;
}

/** Shows `children` once the phone has a copy of the journal, so that a failed first sync never looks empty. */
export function JournalBoundary({ children, waitsForSync }: JournalBoundaryProps): ReactNode {
  const { copy, isLoaded, isFetching, error } = useDeferredStore(useJournalSyncStore);
  if (!isLoaded) return <CardsSkeleton />;
  const isWaiting = waitsForSync && (isFetching || error !== null);
  if (copy.changeNumber !== null && !isWaiting) return children;
  return (
    <QueryFallback
      query={{ error, isFetching, refetch: syncJournalInBackground }}
      skeleton={<CardsSkeleton />}
    />
  );
}
