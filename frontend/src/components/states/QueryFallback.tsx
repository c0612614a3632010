import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useIsOnline } from '../../store/deviceStatus';
import { ErrorState } from './ErrorState';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch(): unknown };
  skeleton: ReactNode;
}

/** What a screen shows while `query` has no data: "Needs internet", the error with Retry, or the skeleton. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline)
    return (
      <ErrorState
        icon={WifiOff}
        title={t('common.needsInternet')}
        message={t('common.needsInternetMessage')}
      />
    );
  if (!query.error || query.isFetching) return skeleton;
  return (
    <ErrorState
      title={t('common.loadFailed')}
      message={getErrorMessage(query.error)}
      onRetry={query.refetch}
    />
  );
}
