import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchInput } from '../../components/controls/SearchInput';
import { BackButton } from '../../components/layout/BackButton';
import { NO_SCROLL_ANCHORING } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/text/Text';
import { useResultListRef } from '../../hooks/useResultListRef';
import { searchEntries } from '../../services/journal/journalSearch';
import { useJournalStore } from '../../services/journal/journalStore';
import type { LocalEntry } from '../../services/journal/journalWrite';
import { useTheme } from '../../theme/ThemeProvider';
import { EntryPreview } from './EntryPreview';
import { JournalBoundary } from './JournalBoundary';

function SearchPlaceholder({ hasQuery }: { hasQuery: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <JournalBoundary>
      {hasQuery ? (
        <EmptyState
          icon={SearchX}
          title={t('journal.search.emptyTitle')}
          message={t('journal.search.emptyMessage')}
        />
      ) : (
        <EmptyState
          icon={Search}
          title={t('journal.search.idleTitle')}
          message={t('journal.search.idleMessage')}
        />
      )}
    </JournalBoundary>
  );
}

export function JournalSearchScreen(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const entries = useJournalStore((journal) => journal.entries);
  const results = useMemo(() => searchEntries(entries, query), [entries, query]);
  const listRef = useResultListRef<LocalEntry>(query);

  return (
    <Screen>
      <View style={tw`min-h-15 flex-row items-center gap-2 pe-4 ps-3.5`}>
        <BackButton />
        <SearchInput
          autoFocus
          placeholder={t('journal.search.title')}
          onSearch={setQuery}
          style={tw`flex-1`}
        />
      </View>
      {results.length > 0 && (
        <Text
          aria-live="polite"
          variant="secondary"
          weight="semibold"
          color="textSecondary"
          style={tw`px-5 pb-2 pt-1`}
        >
          {t('journal.checkInCount', { count: results.length })}
        </Text>
      )}
      <FlashList
        ref={listRef}
        data={results}
        keyExtractor={(entry) => entry.localDate}
        renderItem={({ item }) => (
          <View style={tw`pb-3`}>
            <EntryPreview entry={item} query={query} />
          </View>
        )}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={tw`grow px-4 pb-3`}
        ListEmptyComponent={<SearchPlaceholder hasQuery={query !== ''} />}
      />
    </Screen>
  );
}
