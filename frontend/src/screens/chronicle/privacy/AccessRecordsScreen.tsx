import type { AccessPurpose, AccessRecord } from '@saanjh/contracts/journal/privacy';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../../components/artwork/IconTile';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { OfflineNotice } from '../../../components/states/OfflineNotice';
import { RowsSkeleton } from '../../../components/states/Skeleton';
import { Text } from '../../../components/text/Text';
import { formatAccessTime, formatDateList } from '../../../services/journal/journalFormats';
import { useAccessRecordsQuery } from '../../../services/journal/journalQueries';
import { useTheme } from '../../../theme/ThemeProvider';

const PURPOSE_ICONS: Record<AccessPurpose, LucideIcon> = {
  reply: MessageCircle,
  recap: CalendarDays,
  vibe: Sparkles,
};

function AccessRecordRow({ record }: { record: AccessRecord }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const dates = formatDateList(record.localDates);
  return (
    <View accessible style={tw`flex-row gap-3 border-b border-border py-3`}>
      <IconTile icon={PURPOSE_ICONS[record.purpose]} size={40} />
      <View style={tw`flex-1`}>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
          <Text weight="semibold">{t(`journal.access.purposes.${record.purpose}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {formatAccessTime(record)}
          </Text>
        </View>
        <Text variant="secondary" color="textSecondary">
          {t('journal.access.readDays', { count: record.localDates.length, dates })}
        </Text>
      </View>
    </View>
  );
}

export function AccessRecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useAccessRecordsQuery();
  return (
    <Screen>
      <ScreenHeader title={t('journal.access.title')} />
      <OfflineNotice />
      <PagedList
        query={query}
        keyExtractor={(record) => record.id}
        renderItem={({ item }) => <AccessRecordRow record={item} />}
        skeleton={<RowsSkeleton />}
        emptyState={
          <EmptyState
            icon={ListChecks}
            title={t('journal.access.never')}
            message={t('journal.access.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
