import type { Recipient } from '@saanjh/contracts/vibe/actions';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/artwork/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { PersonSummary } from '../../../components/people/PersonSummary';
import { InlineNotice } from '../../../components/states/InlineNotice';
import { IconText } from '../../../components/text/IconText';
import { Text } from '../../../components/text/Text';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import { isolateText } from '../../../i18n/scripts';
import { editAction, getRecipients, type ActionInThread } from '../../../services/vibe/actions';
import { useTheme } from '../../../theme/ThemeProvider';

function CandidateChoice({
  recipient,
  ...actionInThread
}: ActionInThread & { recipient: Recipient }): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const selectMutation = useMutation({
    mutationFn: (selectedCandidateId: string) => editAction(actionInThread, { selectedCandidateId }),
  });
  const question = t('actions.whichPerson', { name: isolateText(recipient.name) });

  if (recipient.candidates.length === 0)
    return <InlineNotice tone="warning" message={t('errors.recipient_required')} />;

  return (
    <View role="radiogroup" aria-label={question} style={tw`gap-2`}>
      <Text weight="semibold">{question}</Text>
      {recipient.candidates.map((candidate) => {
        const isSelected = selectMutation.isPending && selectMutation.variables === candidate.id;
        return (
          <Touchable
            key={candidate.id}
            role="radio"
            aria-checked={isSelected}
            disabled={selectMutation.isPending}
            onPress={() => selectMutation.mutate(candidate.id)}
            style={tw.style(
              'outlined flex-row items-center gap-2 rounded-tile px-3 py-2',
              isSelected && 'border-primary',
            )}
          >
            <PersonSummary person={candidate} />
            {!isLargeText && (
              <Icon icon={Circle} color={isSelected ? 'primary' : 'textSecondary'} isFilled={isSelected} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

/** Who receives the action, with the outcome for each, or a choice where a name matches several people. */
export function RecipientList({ threadId, action }: ActionInThread): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();

  return getRecipients(action).map((recipient, index) =>
    recipient.user ? (
      <View key={index} style={tw`gap-2`}>
        <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
          <PersonSummary person={recipient.user} />
          {recipient.conversationId !== null && (
            <IconText
              icon={Check}
              color="success"
              weight="semibold"
              style={isLargeText && tw`w-full justify-end`}
            >
              {t('actions.sent')}
            </IconText>
          )}
        </View>
        {recipient.errorCode !== null && <InlineNotice message={getErrorCodeMessage(recipient.errorCode)} />}
      </View>
    ) : (
      <CandidateChoice key={index} threadId={threadId} action={action} recipient={recipient} />
    ),
  );
}
