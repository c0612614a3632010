import { isEntryEmpty, MOOD_NAMES, type Mood } from '@saanjh/contracts/journal/entries';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/artwork/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { Text } from '../../../components/text/Text';
import { formatDateWithWeekday } from '../../../i18n/dates';
import { saveMood } from '../../../services/journal/journalActions';
import type { LocalEntry } from '../../../services/journal/journalWrite';
import { getMoodTint } from '../../../theme/moodColors';
import { useTheme } from '../../../theme/ThemeProvider';
import { MOOD_ICONS } from '../moodIcons';
import { MoodPicker } from '../MoodPicker';

/** The day's date and mood. The picker is open on a blank day, and otherwise after a tap on the mood. */
export function EntryMood({ entry }: { entry: LocalEntry }): ReactNode {
  const theme = useTheme();
  const { tw } = theme;
  const { t } = useTranslation();
  const [isChanging, setIsChanging] = useState(false);
  const { localDate, mood } = entry;
  const isPickerOpen = isChanging || isEntryEmpty(entry);
  const label = mood ? t(`journal.moods.${MOOD_NAMES[mood]}`) : t('journal.entry.addMood');

  function selectMood(newMood: Mood): void {
    if (newMood !== mood) saveMood(localDate, newMood);
    setIsChanging(false);
  }

  return (
    <View>
      <View style={tw`min-h-11 flex-row flex-wrap content-center items-center gap-x-2`}>
        {!isPickerOpen && (
          <Touchable
            aria-label={mood ? t('journal.entry.changeMood', { mood: label }) : label}
            onPress={() => setIsChanging(true)}
            style={tw`min-h-11 justify-center`}
          >
            <View
              style={[
                tw`min-h-8 flex-row items-center gap-1.5 rounded-pill bg-surfaceMuted px-3`,
                mood && { backgroundColor: getMoodTint(theme, mood, 'medium') },
              ]}
            >
              <Icon icon={mood ? MOOD_ICONS[mood] : Plus} size={16} />
              <Text variant="secondary" weight="semibold">
                {label}
              </Text>
            </View>
          </Touchable>
        )}
        <Text variant="secondary" color="textSecondary">
          {formatDateWithWeekday(localDate)}
        </Text>
      </View>
      {isPickerOpen && (
        <View style={tw`pb-3`}>
          <MoodPicker value={mood} onChange={selectMood} />
        </View>
      )}
    </View>
  );
}
