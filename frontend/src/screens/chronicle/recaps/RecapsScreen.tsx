import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { OfflineNotice } from '../../../components/states/OfflineNotice';
import { useJournalStore } from '../../../services/journal/journalStore';
import { useTheme } from '../../../theme/ThemeProvider';
import { JournalBoundary } from '../JournalBoundary';
import { RecapCard } from './RecapCard';

function RecapsPlaceholder(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const aiEnabled = useJournalStore((journal) => journal.settings.aiEnabled);
  return (
    <JournalBoundary>
      {aiEnabled ? (
        <EmptyState
          icon={Images}
          title={t('journal.recaps.emptyTitle')}
          message={t('journal.recaps.emptyMessage')}
        />
      ) : (
        <EmptyState
          icon={Sparkles}
          title={t('journal.recaps.offTitle')}
          message={t('journal.recaps.offMessage')}
          action={{ label: t('journal.privacy.title'), onPress: () => navigation.navigate('JournalPrivacy') }}
        />
      )}
    </JournalBoundary>
  );
}

export function RecapsScreen(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const recapWeeks = useJournalStore((journal) => journal.recapWeeks);
  return (
    <Screen>
      <ScreenHeader title={t('journal.recaps.title')} />
      <OfflineNotice />
      <FlashList
        data={recapWeeks}
        keyExtractor={(week) => week.id}
        renderItem={({ item }) => (
          <View style={tw`pb-3`}>
            <RecapCard week={item} />
          </View>
        )}
        contentContainerStyle={tw`grow px-4 pb-3 pt-1`}
        ListEmptyComponent={RecapsPlaceholder}
      />
    </Screen>
  );
}
