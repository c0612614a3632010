import { MAX_CHARACTER_COUNT, MAX_CHARACTER_LENGTH } from '@saanjh/contracts/studio/stories';
import { isWithinLength } from '@saanjh/contracts/text';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { TextInput } from '../../components/controls/TextInput';
import { LengthCounter } from '../../components/text/LengthCounter';
import { useTheme } from '../../theme/ThemeProvider';
import { listCharacters, type StoryDraft } from './storyDraft';

interface CharacterInputProps {
  draft: StoryDraft;
  onChange(changes: Partial<StoryDraft>): void;
}

export function CharacterInput({ draft, onChange }: CharacterInputProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { characters, newCharacter } = draft;
  const isTooLong = !isWithinLength(newCharacter.trim(), MAX_CHARACTER_LENGTH);
  const canAdd = newCharacter.trim() !== '' && !isTooLong;

  function addCharacter(): void {
    if (canAdd) onChange({ characters: listCharacters(draft), newCharacter: '' });
  }

  return (
    <View
      style={tw.style(
        'outlined flex-row flex-wrap items-center gap-x-1.5 rounded-tile bg-surface px-2 py-0.5',
        isTooLong && 'border-danger',
      )}
    >
      {characters.map((name) => (
        <Button
          key={name}
          isCompact
          variant="subtle"
          icon={X}
          label={name}
          aria-label={t('studio.form.removeCharacter', { name })}
          onPress={() => onChange({ characters: characters.filter((otherName) => otherName !== name) })}
        />
      ))}
      {characters.length < MAX_CHARACTER_COUNT && (
        <View style={tw`grow basis-44 flex-row items-center gap-1 ps-2`}>
          <TextInput
            placeholder={t('studio.form.addCharacter')}
            submitBehavior={canAdd ? 'submit' : 'blurAndSubmit'}
            value={newCharacter}
            onChangeText={(text) => onChange({ newCharacter: text })}
            onSubmitEditing={addCharacter}
            style={tw`min-h-11 flex-1`}
          />
          {isTooLong && <LengthCounter text={newCharacter} maxGraphemeCount={MAX_CHARACTER_LENGTH} />}
          {canAdd && (
            <IconButton
              icon={Plus}
              variant="subtle"
              size={32}
              label={t('studio.form.addCharacter')}
              onPress={addCharacter}
            />
          )}
        </View>
      )}
    </View>
  );
}
