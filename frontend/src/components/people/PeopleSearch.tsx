import type { UserSummary } from '@saanjh/contracts/account/users';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { getPagedItems } from '../../services/api/pagedQuery';
import { usePeopleSearchQuery } from '../../services/search/searchQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../artwork/Icon';
import { Button } from '../controls/Button';
import { SearchInput } from '../controls/SearchInput';
import { Touchable } from '../controls/Touchable';
import { QueryFallback } from '../states/QueryFallback';
import { RowsSkeleton } from '../states/Skeleton';
import { Text } from '../text/Text';
import { PersonSummary } from './PersonSummary';

interface PeopleSearchProps {
  onSelect(person: UserSummary): void;
  /** Makes each row a checkbox. */
  selectedIds?: string[];
  excludedIds?: string[];
  /** Shown between the search box and the results while nothing is typed. */
  children?: ReactNode;
}

function Checkbox({ isChecked }: { isChecked: boolean }): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        'h-6 w-6 items-center justify-center rounded-pill',
        isChecked ? 'bg-primary' : 'border border-textSecondary',
      )}
    >
      {isChecked && <Icon icon={Check} size={16} color="onPrimary" />}
    </View>
  );
}

/** Finds one member at a time, starting from those whom the member follows. Put it in a `ScrollContent` or a `Sheet`. */
export function PeopleSearch({
  onSelect,
  selectedIds,
  excludedIds = [],
  children,
}: PeopleSearchProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const account = useAccount();
  const [searchText, setSearchText] = useState('');
  const query = usePeopleSearchQuery(searchText);
  const people = getPagedItems(query.data).filter(({ id }) => id !== account.id && !excludedIds.includes(id));

  return (
    <View style={tw`grow gap-3`}>
      <SearchInput placeholder={t('chat.people.search')} onSearch={setSearchText} />
      {searchText === '' && children}
      <View style={tw`min-h-72 grow`}>
        {!query.data && <QueryFallback query={query} skeleton={<RowsSkeleton />} />}
        {query.data && people.length === 0 && (
          <Text color="textSecondary" align="center" style={tw`py-8`}>
            {t(searchText === '' ? 'chat.people.hint' : 'chat.list.noMatchTitle')}
          </Text>
        )}
        {people.map((person) => (
          <Touchable
            key={person.id}
            role={selectedIds ? 'checkbox' : 'button'}
            aria-checked={selectedIds?.includes(person.id)}
            onPress={() => onSelect(person)}
            style={tw`flex-row items-center gap-3 py-2`}
          >
            <PersonSummary person={person} />
            {selectedIds && <Checkbox isChecked={selectedIds.includes(person.id)} />}
          </Touchable>
        ))}
        {query.hasNextPage && (
          <Button
            variant="link"
            label={t('chat.people.showMore')}
            isBusy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )}
      </View>
    </View>
  );
}
