import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  reportRequestSchema,
  type ReportReason,
} from '@saanjh/contracts/social/reports';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../hooks/useDraft';
import { getErrorMessage } from '../../i18n/errorMessages';
import { createId } from '../../services/ids';
import {
  createReportDraft,
  EMPTY_REPORT_DRAFT,
  reportDraftSchema,
  sendReport,
} from '../../services/social/reports';
import { closeReportSheet, useReportSheetStore, type ReportSubject } from '../../store/reportSheet';
import { showToast } from '../../store/toasts';
import { Button } from '../controls/Button';
import { FormInput } from '../controls/FormInput';
import { ListGroup } from '../layout/ListGroup';
import { RadioRow } from '../layout/RadioRow';
import { Sheet } from '../overlays/Sheet';
import { InlineNotice } from '../states/InlineNotice';
import { Text } from '../text/Text';

function ReportSheet({ targetType, targetId, onSubmit, onFailure }: ReportSubject): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(createId);
  const [isVisible, setIsVisible] = useState(true);
  const [reason, setReason] = useState<ReportReason>();
  const [{ note }, setDraft] = useDraft(`report/${targetId}`, reportDraftSchema, EMPTY_REPORT_DRAFT);
  const report = reportRequestSchema.safeParse({ id, targetType, targetId, reason, note }).data;
  const sendMutation = useMutation({
    mutationFn: sendReport,
    onMutate: () => onSubmit?.(),
    onError: () => onFailure?.(),
    onSuccess() {
      setDraft(EMPTY_REPORT_DRAFT);
      setIsVisible(false);
      showToast(t('social.report.sent'));
    },
  });

  const footer = (
    <>
      {sendMutation.isError && <InlineNotice message={getErrorMessage(sendMutation.error)} />}
      <Button
        label={t('social.report.send')}
        isDisabled={!report}
        isBusy={sendMutation.isPending}
        onPress={() => report && sendMutation.mutate(report)}
      />
    </>
  );
  return (
    <Sheet
      isVisible={isVisible}
      title={t('social.report.title')}
      footer={footer}
      onClose={() => setIsVisible(false)}
      onHidden={closeReportSheet}
    >
      <Text color="textSecondary">{t('social.report.notice')}</Text>
      <ListGroup>
        {REPORT_REASONS.map((option) => (
          <RadioRow
            key={option}
            isSelected={option === reason}
            title={t(`social.report.reasons.${option}`)}
            onPress={() => setReason(option)}
          />
        ))}
      </ListGroup>
      {reason !== undefined && (
        <FormInput
          multiline
          label={t('social.report.note')}
          maxGraphemeCount={MAX_REPORT_NOTE_LENGTH}
          value={note}
          onChangeText={(text) => setDraft(createReportDraft(text))}
        />
      )}
    </Sheet>
  );
}

export function ReportSheetHost(): ReactNode {
  const { subject } = useReportSheetStore();
  return subject && <ReportSheet key={subject.targetId} {...subject} />;
}
