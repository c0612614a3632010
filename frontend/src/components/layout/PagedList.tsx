import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getErrorMessage } from '../../i18n/errorMessages';
import { getPagedItems, type PagedQuery } from '../../services/api/pagedQuery';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../controls/Button';
import { InlineNotice } from '../states/InlineNotice';
import { QueryFallback } from '../states/QueryFallback';

// By default FlashList scrolls to keep the old first row in view, which hides rows added at the top.
export const NO_SCROLL_ANCHORING = { disabled: true };

export interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  /** The rows, when they are not simply the items of `query`. */
  items?: Item[];
  skeleton: ReactElement;
  emptyState: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

function NextPageStatus<Item>({ query }: { query: PagedQuery<Item> }): ReactNode {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={tw`py-4`} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <InlineNotice message={getErrorMessage(query.error)}>
      <Button isCompact variant="outlined" label={t('common.retry')} onPress={() => query.fetchNextPage()} />
    </InlineNotice>
  );
}

/** A list over a cursor-paged query, with pull to refresh and its loading, empty, error and offline states. */
export function PagedList<Item>({
  query,
  items,
  skeleton,
  emptyState,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { tw } = useTheme();
  const rows = useMemo(() => items ?? getPagedItems(query.data), [items, query.data]);
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }));
  const canFetchNextPage = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;
  return (
    <FlashList
      data={rows}
      refreshControl={refreshControl}
      onEndReached={canFetchNextPage ? () => query.fetchNextPage() : undefined}
      onEndReachedThreshold={1.5}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={tw`grow px-4 pb-6`}
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={<NextPageStatus query={query} />}
      {...listProps}
    />
  );
}
