import { useNavigation } from '@react-navigation/native';
import { joinMemberText, MOOD_NAMES } from '@saanjh/contracts/journal/entries';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/artwork/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { MemberText } from '../../components/text/MemberText';
import { Text } from '../../components/text/Text';
import { formatDateWithWeekday } from '../../i18n/dates';
import { createExcerpt } from '../../services/journal/journalSearch';
import type { LocalEntry } from '../../services/journal/journalWrite';
import { getMoodTint } from '../../theme/moodColors';
import { useTheme } from '../../theme/ThemeProvider';
import { MOOD_ICONS } from './moodIcons';

interface EntryPreviewProps {
  entry: LocalEntry;
  /** Starts the excerpt at the first match, and highlights the matching words. */
  query?: string;
}

export const EntryPreview = memo(function EntryPreview({ entry, query = '' }: EntryPreviewProps): ReactNode {
  const theme = useTheme();
  const { tw, isLargeText } = theme;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localDate, mood } = entry;
  const excerpt = createExcerpt(joinMemberText(entry) || t('journal.entry.moodOnly'), query);

  function renderWords(): ReactNode {
    return excerpt.flatMap(({ text, isMatch }, index) => [
      isMatch ? (
        <Text key={index} color="text" weight="semibold" style={tw`bg-highlight`}>
          {text}
        </Text>
      ) : (
        text
      ),
      ' ',
    ]);
  }

  return (
    <Touchable onPress={() => navigation.navigate('JournalEntry', { localDate })} style={tw`card gap-2 p-4`}>
      <View style={tw`flex-row items-center gap-2.5`}>
        <View
          style={[
            tw`h-8 w-8 items-center justify-center rounded-pill bg-surfaceMuted`,
            mood && { backgroundColor: getMoodTint(theme, mood, 'medium') },
          ]}
        >
          <Icon icon={mood ? MOOD_ICONS[mood] : NotebookPen} size={17} />
        </View>
        <Text weight="semibold" style={tw`flex-1`} maxScale={1.3}>
          {formatDateWithWeekday(localDate)}
        </Text>
        {mood !== null && (
          <Text variant="secondary" color="textSecondary" maxScale={1.3}>
            {t(`journal.moods.${MOOD_NAMES[mood]}`)}
          </Text>
        )}
      </View>
      <MemberText
        text={excerpt.map((word) => word.text).join(' ')}
        renderRun={renderWords}
        color="textSecondary"
        numberOfLines={isLargeText ? 4 : 2}
      />
    </Touchable>
  );
});
