import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Brain from 'lucide-react-native/icons/brain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/layout/ListRow';
import { SwitchRow } from '../../../components/layout/SwitchRow';
import { InlineNotice } from '../../../components/states/InlineNotice';
import { useAccount } from '../../../hooks/useAccount';
import { getPagedItems } from '../../../services/api/pagedQuery';
import { updateJournalSettings } from '../../../services/journal/journalActions';
import { formatAccessTime } from '../../../services/journal/journalFormats';
import { useAccessRecordsQuery } from '../../../services/journal/journalQueries';
import { useJournalStore } from '../../../services/journal/journalStore';
import { updateAccount } from '../../../services/session/account';
import { useIsOnline } from '../../../store/deviceStatus';
import { askConfirmation } from '../../../store/dialogs';
import { FailedWriteNotice } from '../FailedWriteNotice';

function VibeAccessRow(): ReactNode {
  const { t } = useTranslation();
  const { memoryEnabled } = useAccount();
  const vibeAccessEnabled = useJournalStore((journal) => journal.settings.vibeAccessEnabled);
  const memoryMutation = useMutation({
    mutationFn: () => updateAccount({ memoryEnabled: true }),
    onSuccess: () => updateJournalSettings({ vibeAccessEnabled: true }),
  });

  async function changeAccess(isOn: boolean): Promise<void> {
    if (memoryEnabled || !isOn) return updateJournalSettings({ vibeAccessEnabled: isOn });
    const isConfirmed = await askConfirmation({
      icon: Brain,
      title: t('journal.privacy.memoryTitle'),
      message: t('journal.privacy.memoryMessage'),
      confirmLabel: t('journal.privacy.memoryConfirm'),
    });
    if (isConfirmed) memoryMutation.mutate();
  }

  return (
    <SwitchRow
      icon={Brain}
      title={t('journal.privacy.vibe')}
      subtitle={t(memoryEnabled ? 'journal.privacy.vibeDescription' : 'journal.privacy.vibeNeedsMemory')}
      isOn={vibeAccessEnabled}
      onChange={changeAccess}
    />
  );
}

function AccessRecordsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useAccessRecordsQuery();
  const [lastRecord] = getPagedItems(data);
  const subtitle = lastRecord
    ? `${formatAccessTime(lastRecord)} · ${t(`journal.access.purposes.${lastRecord.purpose}`)}`
    : t(data ? 'journal.access.never' : 'journal.access.summary');
  return (
    <ListRow
      icon={ListChecks}
      title={t('journal.access.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('JournalAccessRecords')}
    />
  );
}

export function AiAccessRows(): ReactNode {
  const { t } = useTranslation();
  const aiEnabled = useJournalStore((journal) => journal.settings.aiEnabled);
  return (
    <>
      <SwitchRow
        icon={Sparkles}
        title={t('journal.privacy.ai')}
        subtitle={t('journal.privacy.aiDescription')}
        isOn={aiEnabled}
        onChange={(isOn) => updateJournalSettings({ aiEnabled: isOn })}
      />
      <VibeAccessRow />
      <AccessRecordsRow />
    </>
  );
}

/** A switch moves at once, so this says when the server has not yet accepted the change. */
export function UnsentSettingsNotice(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const item = useJournalStore(({ outboxItems }) =>
    outboxItems.find(({ payload }) => payload.type === 'updateSettings'),
  );
  if (!item) return null;
  return isOnline ? (
    <FailedWriteNotice item={item} />
  ) : (
    <InlineNotice icon={WifiOff} tone="warning" message={t('journal.privacy.settingsPending')} />
  );
}
