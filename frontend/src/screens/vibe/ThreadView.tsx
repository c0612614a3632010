import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { QueryFallback } from '../../components/states/QueryFallback';
import { Skeleton, SkeletonShape } from '../../components/states/Skeleton';
import { useFollowScroll } from '../../hooks/useFollowScroll';
import { useThreadTurns } from '../../services/vibe/useThreadTurns';
import { showErrorToast } from '../../store/toasts';
import { useTheme } from '../../theme/ThemeProvider';
import { TurnView } from './TurnView';

// Child 0 is the "Show earlier" row. Anchoring on a turn keeps it still when earlier turns load above it.
const SCROLL_ANCHOR = { minIndexForVisible: 1 };

function ThreadSkeleton(): ReactNode {
  const { tw } = useTheme();

  return (
    <Skeleton style={tw`gap-3 pt-2`}>
      <SkeletonShape style={tw`h-11 w-3/5 self-end rounded-bubble`} />
      <SkeletonShape style={tw`mt-2 w-1/3`} />
      <SkeletonShape style={tw`h-32 rounded-card`} />
      <SkeletonShape />
      <SkeletonShape style={tw`w-4/5`} />
    </Skeleton>
  );
}

export function ThreadView({ threadId, emptyState }: { threadId: string; emptyState: ReactNode }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { turns, query } = useThreadTurns(threadId);
  const { isFollowing, setFollowing, scrollProps } = useFollowScroll(turns[0]?.question.id);
  const latestTurn = turns.at(-1);
  const latestAnswerId = latestTurn?.answer?.id;

  useEffect(() => setFollowing(true), [latestAnswerId, setFollowing]);

  function loadEarlierTurns(): void {
    setFollowing(false);
    query.fetchNextPage({ throwOnError: true }).catch(showErrorToast);
  }

  if (!latestTurn && query.data) return emptyState;
  if (!latestTurn) {
    return (
      <ScrollContent>
        <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
      </ScrollContent>
    );
  }

  return (
    <View style={tw`flex-1 border-t border-border`}>
      <ScrollContent
        {...scrollProps}
        keyboardDismissMode="interactive"
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        contentContainerStyle={tw`gap-0 pb-0 pt-3`}
      >
        <View collapsable={false} style={tw`items-center`}>
          {query.hasNextPage && (
            <Button
              isCompact
              variant="link"
              label={t('vibe.showEarlier')}
              isBusy={query.isFetchingNextPage}
              onPress={loadEarlierTurns}
            />
          )}
        </View>
        {turns.map((turn) => (
          <TurnView key={turn.question.id} {...turn} isLatest={turn === latestTurn} />
        ))}
      </ScrollContent>
      {!isFollowing && (
        <IconButton
          icon={ArrowDown}
          label={t('vibe.jumpToLatest')}
          onPress={() => setFollowing(true)}
          style={tw`absolute bottom-1 self-center`}
        />
      )}
    </View>
  );
}
