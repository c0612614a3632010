import type { UserSummary } from '@saanjh/contracts/account/users';
import { letterBodySchema, MAX_LETTER_LENGTH } from '@saanjh/contracts/chat/letters';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeliveryTimeField } from '../../components/chat/DeliveryTimeField';
import { RecipientField } from '../../components/chat/RecipientField';
import { Button } from '../../components/controls/Button';
import { TextInput } from '../../components/controls/TextInput';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { InlineNotice } from '../../components/states/InlineNotice';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { LengthCounter } from '../../components/text/LengthCounter';
import { useDraft } from '../../hooks/useDraft';
import { formatDateTime } from '../../i18n/dates';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { ScreenProps } from '../../navigation/routes';
import { getPlatform } from '../../platform/platformServices';
import { letterDraftSchema, type LetterDraft } from '../../services/chat/letterDraft';
import { editLetter, getLetterDraftName, scheduleLetter } from '../../services/chat/letters';
import { getSuggestedDeliveryTime } from '../../services/chat/letterTimes';
import { reportUnexpectedError } from '../../services/errorReports';
import { createId } from '../../services/ids';
import { readDraft } from '../../services/storage/drafts';
import { showToast } from '../../store/toasts';
import { useTheme } from '../../theme/ThemeProvider';
import { LetterPaper } from './LetterPaper';

const EMPTY_DRAFT: LetterDraft = {};

export function LetterEditorScreen({ route, navigation }: ScreenProps<'LetterEditor'>): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const letter = route.params?.letter;
  const fixedRecipient = letter?.recipient ?? route.params?.recipient;
  const [id, setId] = useState(() => letter?.id ?? createId());
  const draftName = getLetterDraftName(letter?.id ?? fixedRecipient?.id);
  const [draft, setDraft] = useDraft(draftName, letterDraftSchema, EMPTY_DRAFT);

  const recipient = fixedRecipient ?? draft.recipient ?? null;
  const body = draft.body ?? letter?.body ?? '';
  const deliverAt =
    draft.deliverAt ??
    letter?.deliverAt ??
    getSuggestedDeliveryTime(getPlatform().clock.getCurrentTime(), 'week');

  const saveMutation = useMutation({
    mutationFn: letter ? editLetter : scheduleLetter,
    onError: reportUnexpectedError,
    onSuccess() {
      setDraft(EMPTY_DRAFT);
      getPlatform().haptics.playHaptic('success');
      showToast(t('chat.letters.scheduled', { date: formatDateTime(deliverAt) }));
    },
  });

  const { isError: hasSaveFailed, reset: clearSaveError } = saveMutation;
  const updateDraft = useCallback(
    (changes: LetterDraft) => {
      if (hasSaveFailed) clearSaveError();
      setDraft({ ...readDraft(draftName, letterDraftSchema), ...changes });
    },
    [draftName, setDraft, hasSaveFailed, clearSaveError],
  );
  const changeDeliveryTime = useCallback((time: string) => updateDraft({ deliverAt: time }), [updateDraft]);

  function changeRecipient(person: UserSummary): void {
    // The server may hold the previous id, addressed to the previous recipient.
    if (person.id !== recipient?.id) setId(createId());
    updateDraft({ recipient: person });
  }

  function saveLetter(): void {
    if (recipient)
      saveMutation.mutate(
        { id, recipientId: recipient.id, body, deliverAt },
        { onSuccess: () => navigation.goBack() },
      );
  }

  return (
    <Screen>
      <ScreenHeader isModal title={t(letter ? 'chat.letters.edit' : 'chat.letters.write')}>
        <Button
          isCompact
          label={t(letter ? 'common.save' : 'chat.letters.schedule')}
          isBusy={saveMutation.isPending}
          isDisabled={!recipient || !letterBodySchema.safeParse(body).success}
          onPress={saveLetter}
        />
      </ScreenHeader>
      <OfflineNotice message={t('common.needsInternet')} />
      {hasSaveFailed && (
        <View style={tw`px-4 pb-2`}>
          <InlineNotice message={getErrorMessage(saveMutation.error)} />
        </View>
      )}
      <ScrollContent contentContainerStyle={tw`gap-2`}>
        <LetterPaper style={tw`mb-1 grow`}>
          <RecipientField recipient={recipient} isEditable={!fixedRecipient} onChange={changeRecipient} />
          {/* The input scrolls inside the space that is left, which keeps the caret above the keyboard. */}
          <View style={tw.style('grow', isLargeText ? 'min-h-60' : 'min-h-36')}>
            <TextInput
              multiline
              variant="reading"
              placeholder={t('chat.letters.placeholder')}
              value={body}
              onChangeText={(text) => updateDraft({ body: text })}
              style={tw`absolute inset-0 h-full w-full px-4 py-3`}
            />
          </View>
          <View style={tw`items-end px-4 pb-2.5 pt-1`}>
            <LengthCounter text={body} maxGraphemeCount={MAX_LETTER_LENGTH} />
          </View>
        </LetterPaper>
        <DeliveryTimeField deliverAt={deliverAt} onChange={changeDeliveryTime} />
      </ScrollContent>
    </Screen>
  );
}
