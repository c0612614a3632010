import { journalTextSchema, MAX_JOURNAL_MESSAGE_LENGTH } from '@saanjh/contracts/journal/entries';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../../components/controls/Button';
import { TextInput } from '../../../components/controls/TextInput';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { IconText } from '../../../components/text/IconText';
import { LengthCounter } from '../../../components/text/LengthCounter';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useDraft } from '../../../hooks/useDraft';
import type { ScreenProps } from '../../../navigation/routes';
import { editMessage, getEditDraftName } from '../../../services/journal/journalActions';
import { useJournalStore } from '../../../services/journal/journalStore';
import { useTheme } from '../../../theme/ThemeProvider';

const draftSchema = z.string().nullable();

export function MessageEditScreen({ route }: ScreenProps<'JournalMessageEdit'>): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { localDate, messageId } = route.params;
  const savedText = useJournalStore(
    ({ entriesByDate }) => entriesByDate.get(localDate)?.messages.find(({ id }) => id === messageId)?.text,
  );
  const [draft, setDraft] = useDraft(getEditDraftName(messageId), draftSchema, null);
  const text = draft ?? savedText ?? '';
  const validText = journalTextSchema.safeParse(text).data;
  const canSave = validText !== undefined && savedText !== undefined && validText !== savedText;
  const closeAfterSave = useDiscardConfirmation(draft !== null, () => setDraft(null));

  function saveEdit(): void {
    editMessage(localDate, messageId, text.trim());
    closeAfterSave();
  }

  return (
    <Screen>
      <ScreenHeader isModal title={t('journal.entry.editTitle')}>
        <Button isCompact label={t('common.save')} isDisabled={!canSave} onPress={saveEdit} />
      </ScreenHeader>
      <TextInput
        multiline
        autoFocus
        autoComplete="off"
        variant="reading"
        aria-label={t('journal.entry.editTitle')}
        value={text}
        onChangeText={(newText) => setDraft(newText === savedText ? null : newText)}
        style={tw`flex-1 px-5 py-2`}
      />
      <View style={tw`flex-row items-center justify-between gap-4 border-t border-border px-5 py-3`}>
        <IconText icon={Info} maxScale={1.2} color={savedText === undefined ? 'danger' : 'textSecondary'}>
          {t(savedText === undefined ? 'journal.entry.editDeleted' : 'journal.entry.editNote')}
        </IconText>
        {validText === undefined && (
          <LengthCounter text={text} maxGraphemeCount={MAX_JOURNAL_MESSAGE_LENGTH} />
        )}
      </View>
    </Screen>
  );
}
