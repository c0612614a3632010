import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssistantIndicator } from '../../../components/artwork/AssistantIndicator';
import { Button } from '../../../components/controls/Button';
import { ListGroup } from '../../../components/layout/ListGroup';
import { ListRow } from '../../../components/layout/ListRow';
import { SwitchRow } from '../../../components/layout/SwitchRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { CenteredMessage } from '../../../components/states/CenteredMessage';
import { updateJournalSettings } from '../../../services/journal/journalActions';
import { useJournalStore } from '../../../services/journal/journalStore';
import { useJournalSyncStore } from '../../../services/journal/journalSync';

/** Says what the AI reads, once, before the first check-in. No reply is requested until it has been seen. */
export function AiNoticeSheet(): ReactNode {
  const { t } = useTranslation();
  const isLoaded = useJournalSyncStore((sync) => sync.isLoaded);
  const settings = useJournalStore((journal) => journal.settings);
  // Undefined until the switch is touched, so that a phone with no copy yet cannot overwrite the account's choice.
  const [aiEnabled, setAiEnabled] = useState<boolean>();

  function confirmNotice(): void {
    updateJournalSettings({ hasSeenAiNotice: true, ...(aiEnabled !== undefined && { aiEnabled }) });
  }

  return (
    <Sheet
      isVisible={isLoaded && !settings.hasSeenAiNotice}
      onClose={confirmNotice}
      footer={<Button label={t('journal.aiNotice.continue')} onPress={confirmNotice} />}
    >
      <CenteredMessage
        artwork={<AssistantIndicator size={80} hasHalo />}
        title={t('journal.aiNotice.title')}
        message={t('journal.aiNotice.message')}
      />
      <ListGroup>
        <ListRow
          icon={MessageCircle}
          title={t('journal.aiNotice.replyTitle')}
          subtitle={t('journal.aiNotice.replyMessage')}
        />
        <ListRow
          icon={CalendarDays}
          title={t('journal.aiNotice.recapTitle')}
          subtitle={t('journal.aiNotice.recapMessage')}
        />
        <ListRow
          icon={ListChecks}
          title={t('journal.aiNotice.recordTitle')}
          subtitle={t('journal.aiNotice.recordMessage')}
        />
      </ListGroup>
      <ListGroup>
        <SwitchRow
          icon={Sparkles}
          title={t('journal.privacy.ai')}
          subtitle={t('journal.aiNotice.switchDescription')}
          isOn={aiEnabled ?? settings.aiEnabled}
          onChange={setAiEnabled}
        />
      </ListGroup>
    </Sheet>
  );
}
