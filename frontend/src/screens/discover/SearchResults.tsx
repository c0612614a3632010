import type { Post } from '@saanjh/contracts/posts/posts';
import type { Hashtag, PersonResult } from '@saanjh/contracts/posts/search';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { PagedList } from '../../components/layout/PagedList';
import { FollowButton } from '../../components/people/FollowButton';
import { PersonRow } from '../../components/people/PersonRow';
import { PostList } from '../../components/posts/PostList';
import { EmptyState } from '../../components/states/EmptyState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import { useResultListRef } from '../../hooks/useResultListRef';
import {
  useHashtagSearchQuery,
  usePeopleSearchQuery,
  usePostSearchQuery,
} from '../../services/search/searchQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { HashtagRow } from './HashtagRow';

interface ResultsProps {
  searchText: string;
}

function NoResults(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Search}
      title={t('posts.discover.noResultsTitle')}
      message={t('posts.discover.noResultsMessage')}
    />
  );
}

function PeopleResults({ searchText }: ResultsProps): ReactNode {
  const query = usePeopleSearchQuery(searchText);
  const listRef = useResultListRef<PersonResult>(searchText);
  const viewerId = useAccount().id;
  return (
    <PagedList
      ref={listRef}
      query={query}
      renderItem={({ item }) => (
        <PersonRow person={item} trailing={item.id !== viewerId && <FollowButton person={item} />} />
      )}
      keyExtractor={(person) => person.id}
      skeleton={<RowsSkeleton />}
      emptyState={<NoResults />}
    />
  );
}

function PostResults({ searchText }: ResultsProps): ReactNode {
  const query = usePostSearchQuery(searchText);
  const listRef = useResultListRef<Post>(searchText);
  return <PostList ref={listRef} query={query} emptyState={<NoResults />} />;
}

function HashtagResults({ searchText }: ResultsProps): ReactNode {
  const query = useHashtagSearchQuery(searchText);
  const listRef = useResultListRef<Hashtag>(searchText);
  return (
    <PagedList
      ref={listRef}
      query={query}
      renderItem={({ item }) => <HashtagRow hashtag={item} />}
      keyExtractor={(hashtag) => hashtag.name}
      skeleton={<RowsSkeleton />}
      emptyState={<NoResults />}
    />
  );
}

const SEARCH_TABS = ['people', 'posts', 'hashtags'] as const;
const RESULT_LISTS = { people: PeopleResults, posts: PostResults, hashtags: HashtagResults };

export function SearchResults({ searchText }: ResultsProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<keyof typeof RESULT_LISTS>(
    searchText.startsWith('#') ? 'hashtags' : 'people',
  );
  const ResultList = RESULT_LISTS[selectedTab];
  return (
    <>
      <SegmentedControl
        options={SEARCH_TABS.map((tab) => ({ value: tab, label: t(`posts.discover.${tab}`) }))}
        value={selectedTab}
        onChange={(tab) => setSelectedTab(tab)}
        style={tw`mx-4 mb-3 mt-1`}
      />
      <ResultList searchText={searchText} />
    </>
  );
}
