import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { OfflineNotice } from '../../../components/states/OfflineNotice';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useDraft } from '../../../hooks/useDraft';
import type { ScreenProps } from '../../../navigation/routes';
import { actionFormSchema, createActionForm, getActionChanges } from '../../../services/vibe/actionForm';
import { editAction, type ActionChanges } from '../../../services/vibe/actions';
import { useTheme } from '../../../theme/ThemeProvider';
import { ActionFields } from './ActionFields';

const draftSchema = actionFormSchema.nullable();

/** Saving only changes the card. The member still has to tap Confirm there. */
export function ActionEditorScreen({ route }: ScreenProps<'ActionEditor'>): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { action } = route.params;
  const [draft, setDraft] = useDraft(`vibe/action/${action.id}/${action.revision}`, draftSchema, null);
  const form = draft ?? createActionForm(action);
  const changes = getActionChanges(action, form);
  const closeAfterSave = useDiscardConfirmation(draft !== null, () => setDraft(null));
  const saveMutation = useMutation({
    mutationFn: (validChanges: ActionChanges) => editAction(route.params, validChanges),
    onSuccess: closeAfterSave,
  });

  return (
    <Screen>
      <ScreenHeader isModal title={t('actions.editor.title')}>
        <Button
          isCompact
          label={t('common.save')}
          isBusy={saveMutation.isPending}
          isDisabled={draft === null || changes === null}
          onPress={() => changes && saveMutation.mutate(changes)}
        />
      </ScreenHeader>
      <OfflineNotice message={t('common.needsInternet')} />
      <ScrollContent contentContainerStyle={tw`gap-4`}>
        <ActionFields
          type={action.type}
          form={form}
          onChange={(fields) => setDraft({ ...form, ...fields })}
        />
      </ScrollContent>
    </Screen>
  );
}
