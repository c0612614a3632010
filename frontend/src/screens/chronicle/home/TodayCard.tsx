import { useNavigation } from '@react-navigation/native';
import { hasMessages, type Mood } from '@saanjh/contracts/journal/entries';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { AssistantIndicator } from '../../../components/artwork/AssistantIndicator';
import { BackgroundPattern } from '../../../components/artwork/BackgroundPattern';
import { SvgBackground } from '../../../components/artwork/SvgBackground';
import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/text/Text';
import { useAccount } from '../../../hooks/useAccount';
import { formatDateWithWeekday, getDayPeriod } from '../../../i18n/dates';
import { getFirstName } from '../../../i18n/names';
import { isolateText } from '../../../i18n/scripts';
import { CHECK_IN_DRAFT_NAME, saveMood } from '../../../services/journal/journalActions';
import { useJournalStore } from '../../../services/journal/journalStore';
import { useToday } from '../../../services/journal/localDates';
import { useDraftStore } from '../../../services/storage/drafts';
import { useTimeValue } from '../../../store/currentTime';
import { useDeferredStore, useDeferredStoreValue } from '../../../store/deferredStore';
import { useTheme } from '../../../theme/ThemeProvider';
import { MoodPicker } from '../MoodPicker';
import { PrivateLabel } from '../PrivateLabel';

/** The theme's motif and a glow in one corner, fading into the card so that text lies on a plain surface. */
function CornerArtwork(): ReactNode {
  const { colors, gradient, isRightToLeft } = useTheme();
  const gradientId = useId();
  const centerX = isRightToLeft ? 0 : 1;
  return (
    <>
      <BackgroundPattern opacity={0.16} />
      <SvgBackground>
        <Defs>
          <RadialGradient id={gradientId} cx={centerX} cy={0} fx={centerX} fy={0} r={0.62}>
            <Stop offset={0} stopColor={colors.surface} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.surface} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={gradient[1]} opacity={0.24} />
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </SvgBackground>
    </>
  );
}

function hasCheckInDraft(drafts: Record<string, unknown>): boolean {
  return drafts[CHECK_IN_DRAFT_NAME] !== undefined;
}

export function TodayCard(): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const firstName = getFirstName(useAccount().displayName);
  const today = useToday();
  const entry = useDeferredStore(useJournalStore).entriesByDate.get(today);
  const hasDraft = useDeferredStoreValue(useDraftStore, hasCheckInDraft);
  const greetingKey = useTimeValue(getDayPeriod) === 'morning' ? 'morningGreeting' : 'greeting';
  const hasWritten = entry !== undefined && hasMessages(entry);

  function openCheckIn(): void {
    navigation.navigate('JournalEntry', { localDate: today });
  }

  function selectMood(mood: Mood): void {
    saveMood(today, mood);
    if (!hasWritten) openCheckIn();
  }

  return (
    <View style={tw`card gap-3 overflow-hidden p-4`}>
      <CornerArtwork />
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1 gap-0.5`}>
          <PrivateLabel dateText={formatDateWithWeekday(today)} />
          <Text role="heading" variant="headline">
            {t(`journal.home.${hasWritten ? 'writtenGreeting' : greetingKey}`, {
              name: isolateText(firstName),
            })}
          </Text>
        </View>
        {!isLargeText && <AssistantIndicator size={56} />}
      </View>
      <MoodPicker value={entry?.mood ?? null} onChange={selectMood} />
      <Button
        label={t(hasWritten || hasDraft ? 'journal.home.continue' : 'journal.home.start')}
        variant={hasWritten ? 'subtle' : 'primary'}
        onPress={openCheckIn}
      />
    </View>
  );
}
