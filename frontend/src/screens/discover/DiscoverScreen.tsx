import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../components/controls/SearchInput';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { useTheme } from '../../theme/ThemeProvider';
import { ForYouGrid } from './ForYouGrid';
import { SearchResults } from './SearchResults';

export function DiscoverScreen(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen>
      <TabHeader title={t('common.tabs.discover')} />
      <OfflineNotice />
      <SearchInput
        onSearch={setSearchText}
        placeholder={t('posts.discover.placeholder')}
        style={tw`mx-4 mb-2`}
      />
      {searchText === '' ? <ForYouGrid /> : <SearchResults searchText={searchText} />}
    </Screen>
  );
}
