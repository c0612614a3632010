import { hasMessages } from '@saanjh/contracts/journal/entries';
import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Braces from 'lucide-react-native/icons/braces';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../../components/artwork/IconTile';
import { Button } from '../../../components/controls/Button';
import { ListGroup } from '../../../components/layout/ListGroup';
import { RadioRow } from '../../../components/layout/RadioRow';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { CenteredMessage } from '../../../components/states/CenteredMessage';
import { EmptyState } from '../../../components/states/EmptyState';
import { InlineNotice } from '../../../components/states/InlineNotice';
import { OfflineNotice } from '../../../components/states/OfflineNotice';
import { Text } from '../../../components/text/Text';
import { exportJournal, type ExportFormat } from '../../../services/journal/journalExport';
import { useJournalStore } from '../../../services/journal/journalStore';
import { showToast } from '../../../store/toasts';
import { useTheme } from '../../../theme/ThemeProvider';
import { JournalBoundary } from '../JournalBoundary';

const FORMAT_ICONS: [ExportFormat, LucideIcon][] = [
  ['markdown', FileText],
  ['json', Braces],
];

function ExportProgress({ fraction }: { fraction: number }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={tw`gap-2`}
    >
      <Text variant="secondary" color="textSecondary" align="center">
        {t('journal.export.preparing')}
      </Text>
      <View style={tw`h-1.5 overflow-hidden rounded-pill bg-border`}>
        <View style={[tw`h-full min-w-4 rounded-pill bg-primary`, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
}

function ExportForm(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const checkInCount = useJournalStore((journal) => journal.entries.filter(hasMessages).length);
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat>('markdown');
  const [progress, setProgress] = useState(0);
  const exportMutation = useMutation({
    mutationFn: () => exportJournal(selectedFormat, setProgress),
    onSuccess: (isShared) => isShared && showToast(t('journal.export.done')),
    onSettled: () => setProgress(0),
  });

  return (
    <>
      <CenteredMessage
        artwork={<IconTile icon={Download} size={56} />}
        title={t('journal.export.headline')}
        message={t('journal.export.contents', { count: checkInCount })}
      />
      <ListGroup title={t('journal.export.format')}>
        {FORMAT_ICONS.map(([format, icon]) => (
          <RadioRow
            key={format}
            isSelected={format === selectedFormat}
            icon={icon}
            title={t(`journal.export.${format}`)}
            subtitle={t(`journal.export.${format}Description`)}
            onPress={() => setSelectedFormat(format)}
          />
        ))}
      </ListGroup>
      <InlineNotice icon={LockOpen} tone="warning" message={t('journal.export.warning')} />
      <View style={tw`mt-auto gap-4`}>
        {exportMutation.isPending && <ExportProgress fraction={progress} />}
        <Button
          icon={Share}
          label={t('journal.export.action')}
          isBusy={exportMutation.isPending}
          onPress={() => exportMutation.mutate()}
        />
      </View>
    </>
  );
}

export function JournalExportScreen(): ReactNode {
  const { t } = useTranslation();
  const hasEntries = useJournalStore((journal) => journal.entries.length > 0);
  return (
    <Screen>
      <ScreenHeader title={t('journal.export.title')} />
      <OfflineNotice message={t('journal.export.offline')} />
      <ScrollContent>
        <JournalBoundary>
          {hasEntries ? (
            <ExportForm />
          ) : (
            <EmptyState
              icon={Download}
              title={t('journal.export.emptyTitle')}
              message={t('journal.export.emptyMessage')}
            />
          )}
        </JournalBoundary>
      </ScrollContent>
    </Screen>
  );
}
