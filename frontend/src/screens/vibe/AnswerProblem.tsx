import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { InlineNotice } from '../../components/states/InlineNotice';
import { getErrorCodeMessage } from '../../i18n/errorMessages';
import type { AnsweredTurn } from '../../services/vibe/turns';
import { editUnsentQuestion } from '../../services/vibe/unsentQuestions';
import { getProblemKind } from './problemKinds';

interface AnswerProblemProps {
  turn: AnsweredTurn;
  onRetry?(): void;
}

/** Why an answer is missing, has no sources, or has an unsupported citation. Otherwise it renders nothing. */
export function AnswerProblem({ turn, onRetry }: AnswerProblemProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { answer, sendErrorCode } = turn;
  const kind = getProblemKind(turn);
  const retryButton = onRetry && answer.state !== 'streaming' && (
    <Button isCompact variant="outlined" label={t('common.retry')} onPress={onRetry} />
  );

  switch (kind) {
    case 'unsent':
    case 'failed':
      return (
        <InlineNotice
          icon={sendErrorCode === 'offline' ? WifiOff : undefined}
          message={getErrorCodeMessage(sendErrorCode ?? answer.errorCode ?? 'internal_error')}
        >
          {kind === 'unsent' && onRetry && (
            <Button
              isCompact
              variant="plain"
              label={t('common.edit')}
              onPress={() => editUnsentQuestion(turn)}
            />
          )}
          {retryButton}
        </InlineNotice>
      );
    case 'blocked':
      return <InlineNotice tone="warning" icon={ShieldAlert} message={t('common.aiBlocked')} />;
    case 'unsupported_citation':
      return <InlineNotice tone="warning" icon={TriangleAlert} message={t('vibe.answer.hasUnsupported')} />;
    case 'nothing_found':
      return <InlineNotice tone="warning" icon={SearchX} message={t('vibe.notices.nothing_found')} />;
    case 'search_unavailable':
    case 'pages_unreadable':
      return (
        <InlineNotice tone="warning" icon={CloudOff} message={t(`vibe.notices.${kind}`)}>
          {retryButton}
        </InlineNotice>
      );
    case 'journal_access_off':
      return (
        <InlineNotice tone="primary" icon={Lock} message={t('vibe.notices.journal_access_off')}>
          <Button
            isCompact
            variant="outlined"
            label={t('vibe.notices.openPrivacy')}
            onPress={() => navigation.navigate('JournalPrivacy')}
          />
        </InlineNotice>
      );
    default:
      // The answer's own text explains the notices about drafts.
      return null;
  }
}
