import { useNavigation } from '@react-navigation/native';
import Feather from 'lucide-react-native/icons/feather';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { getErrorCodeMessage } from '../../i18n/errorMessages';
import type { AppErrorCode } from '../../services/api/requestError';

/** Replaces the page of a story that was refused, or that failed before its first word. */
export function StoryFailure({
  errorCode,
  onRetry,
}: {
  errorCode: AppErrorCode;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      {errorCode === 'prompt_blocked' ? (
        <EmptyState
          icon={Feather}
          title={t('common.aiBlocked')}
          message={t('studio.story.blockedHint')}
          action={{ label: t('studio.story.changeIdea'), onPress: navigation.goBack }}
        />
      ) : (
        <ErrorState
          title={t('studio.story.failed')}
          message={getErrorCodeMessage(errorCode)}
          onRetry={onRetry}
        />
      )}
    </ScrollContent>
  );
}
