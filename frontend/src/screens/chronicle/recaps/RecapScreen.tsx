import type { RecapWeek, WeeklyRecap } from '@saanjh/contracts/journal/recaps';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../../components/layout/BackButton';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { AiNotice } from '../../../components/text/AiNotice';
import { MemberText } from '../../../components/text/MemberText';
import { Text } from '../../../components/text/Text';
import type { ScreenProps } from '../../../navigation/routes';
import { formatWeekRange } from '../../../services/journal/journalFormats';
import { useJournalStore } from '../../../services/journal/journalStore';
import { useTheme } from '../../../theme/ThemeProvider';
import { JournalBoundary } from '../JournalBoundary';
import { PrivateLabel } from '../PrivateLabel';
import { MoodChart } from './MoodChart';
import { RecapCard } from './RecapCard';
import { RecapCover } from './RecapCover';
import { RecapPoints } from './RecapPoints';

const COVER_HEIGHT = 220;
const CONTENT_OVERLAP = 28;

function RecapArticle({ recap }: { recap: WeeklyRecap }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={[tw`gap-4 rounded-t-sheet bg-background p-5`, { marginTop: -CONTENT_OVERLAP }]}>
      <View style={tw`gap-1`}>
        <PrivateLabel dateText={formatWeekRange(recap.weekStart)} />
        <MemberText role="heading" variant="title" text={recap.title} />
      </View>
      <RecapPoints points={recap.points} />
      <MoodChart weekStart={recap.weekStart} />
      <View style={tw`gap-1 rounded-card bg-primarySubtle p-4`}>
        <Text role="heading" variant="secondary" weight="semibold" color="primary">
          {t('journal.recaps.carryForward')}
        </Text>
        <MemberText variant="subheadline" text={recap.closingQuestion} />
      </View>
      <AiNotice />
    </View>
  );
}

function UnavailableRecap({ week }: { week: RecapWeek | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('journal.recaps.single')} />
      <ScrollContent>
        <JournalBoundary waitsForSync={!week}>
          {week ? (
            <RecapCard week={week} />
          ) : (
            <EmptyState
              icon={Images}
              title={t('journal.recaps.missingTitle')}
              message={t('journal.recaps.missingMessage')}
            />
          )}
        </JournalBoundary>
      </ScrollContent>
    </Screen>
  );
}

export function RecapScreen({ route }: ScreenProps<'Recap'>): ReactNode {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const week = useJournalStore((journal) => journal.recapWeeks.find(({ id }) => id === route.params.recapId));
  const [isCoverHidden, setIsCoverHidden] = useState(false);

  if (!week?.recap) return <UnavailableRecap week={week} />;
  return (
    <Screen hasTopArtwork>
      <ScrollView
        bounces={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setIsCoverHidden(nativeEvent.contentOffset.y > COVER_HEIGHT - CONTENT_OVERLAP)
        }
      >
        <RecapCover
          recap={week.recap}
          style={{ height: insets.top + COVER_HEIGHT }}
          labelStyle={tw`bottom-10 end-4`}
        />
        <RecapArticle recap={week.recap} />
      </ScrollView>
      {/* Keeps the light status bar readable once the article is under it. */}
      {isCoverHidden && <View style={[tw`absolute inset-x-0 top-0 bg-scrim`, { height: insets.top }]} />}
      <BackButton style={[tw`absolute start-3.5`, { top: insets.top + 8 }]} />
    </Screen>
  );
}
