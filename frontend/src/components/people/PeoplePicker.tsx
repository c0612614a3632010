import type { UserSummary } from '@saanjh/contracts/account/users';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showToast } from '../../store/toasts';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../controls/Button';
import { PeopleSearch } from './PeopleSearch';

interface PeoplePickerProps {
  selectedPeople: UserSummary[];
  onChange(people: UserSummary[]): void;
  maxCount: number;
  excludedIds?: string[];
}

/** Chooses several members. Put it in a `ScrollContent` or a `Sheet`. */
export const PeoplePicker = memo(function PeoplePicker({
  selectedPeople,
  onChange,
  maxCount,
  excludedIds,
}: PeoplePickerProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const selectedIds = selectedPeople.map((person) => person.id);

  function togglePerson(person: UserSummary): void {
    if (selectedIds.includes(person.id)) onChange(selectedPeople.filter(({ id }) => id !== person.id));
    else if (selectedPeople.length < maxCount) onChange([...selectedPeople, person]);
    else showToast(t('chat.people.limit', { max: maxCount }));
  }

  return (
    <View style={tw`grow gap-1`}>
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        {selectedPeople.map((person) => (
          <Button
            key={person.id}
            isCompact
            variant="subtle"
            icon={X}
            label={person.displayName}
            aria-label={t('chat.people.remove', { name: person.displayName })}
            onPress={() => togglePerson(person)}
          />
        ))}
      </View>
      <PeopleSearch selectedIds={selectedIds} excludedIds={excludedIds} onSelect={togglePerson} />
    </View>
  );
});
