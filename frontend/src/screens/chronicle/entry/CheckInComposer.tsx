import { containsCrisisWording } from '@saanjh/contracts/crisis/crisisWording';
import { MAX_JOURNAL_MESSAGE_LENGTH } from '@saanjh/contracts/journal/entries';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ComposerBar } from '../../../components/controls/ComposerBar';
import { useTextDraft } from '../../../hooks/useDraft';
import { getPlatform } from '../../../platform/platformServices';
import { CHECK_IN_DRAFT_NAME, saveMessage } from '../../../services/journal/journalActions';
import { warmUpCheckIn } from '../../../services/warmUp';

interface CheckInComposerProps {
  hasStarted: boolean;
  /** Receives the day that the message was stamped with, which is a new one after midnight. */
  onSent(localDate: string): void;
}

export function CheckInComposer({ hasStarted, onSent }: CheckInComposerProps): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useTextDraft(CHECK_IN_DRAFT_NAME);
  useEffect(warmUpCheckIn, []);

  function sendText(text: string): void {
    onSent(saveMessage(text));
    setDraft('');
    getPlatform().haptics.playHaptic('impact');
    // The keyboard would hide the helpline card.
    if (containsCrisisWording(text)) Keyboard.dismiss();
  }

  return (
    <ComposerBar
      value={draft}
      onChangeText={setDraft}
      onSend={sendText}
      placeholder={t(hasStarted ? 'journal.entry.continuePlaceholder' : 'journal.entry.startPlaceholder')}
      maxGraphemeCount={MAX_JOURNAL_MESSAGE_LENGTH}
      autoComplete="off"
    />
  );
}
