import {
  highlightRequestSchema,
  MAX_HIGHLIGHT_TITLE_LENGTH,
  type Status,
} from '@saanjh/contracts/social/statuses';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { FormInput } from '../../components/controls/FormInput';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/text/Text';
import { saveHighlight } from '../../services/statuses/statusWrites';
import { showErrorToast } from '../../store/toasts';
import { requestHighlightRemoval } from './statusActions';

export function HighlightSheet({ status, onHidden }: { status: Status; onHidden(): void }): ReactNode {
  const { t } = useTranslation();
  const [title, setTitle] = useState(status.highlightTitle);
  const [wasHighlighted] = useState(status.highlighted);
  const [sheetState, setSheetState] = useState<'open' | 'closing' | 'removing'>('open');
  const closeSheet = (): void => setSheetState('closing');
  const saveMutation = useMutation({
    mutationFn: () => saveHighlight(status.id, title.trim()),
    onSuccess: closeSheet,
  });

  function handleHidden(): void {
    onHidden();
    if (sheetState === 'removing') requestHighlightRemoval(status).catch(showErrorToast);
  }

  const footer = (
    <>
      <Button
        label={t('common.save')}
        isDisabled={!highlightRequestSchema.safeParse({ title }).success}
        isBusy={saveMutation.isPending}
        onPress={() => saveMutation.mutate()}
      />
      {wasHighlighted && (
        <Button
          label={t('social.highlight.remove')}
          variant="secondary"
          onPress={() => setSheetState('removing')}
        />
      )}
    </>
  );
  return (
    <Sheet
      isVisible={sheetState === 'open'}
      title={t(wasHighlighted ? 'social.highlight.saved' : 'social.highlight.save')}
      footer={footer}
      onClose={closeSheet}
      onHidden={handleHidden}
    >
      <Text color="textSecondary">{t('social.highlight.saveHint')}</Text>
      <FormInput
        label={t('social.highlight.title')}
        maxGraphemeCount={MAX_HIGHLIGHT_TITLE_LENGTH}
        value={title}
        onChangeText={setTitle}
      />
    </Sheet>
  );
}
