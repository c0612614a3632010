import { useMutation } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { InlineNotice } from '../../components/states/InlineNotice';
import { Skeleton, SkeletonShape } from '../../components/states/Skeleton';
import { getErrorMessage } from '../../i18n/errorMessages';
import { reportUnexpectedError } from '../../services/errorReports';
import { signIn, useAppConfigQuery } from '../../services/session/authentication';
import { useTheme } from '../../theme/ThemeProvider';

/** One button for each sign-in provider that the server lists. */
export function ProviderButtons(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const configQuery = useAppConfigQuery();
  const signInMutation = useMutation({ mutationFn: signIn, onError: reportUnexpectedError });

  if (configQuery.data) {
    return (
      <>
        {signInMutation.isError && <InlineNotice message={getErrorMessage(signInMutation.error)} />}
        {configQuery.data.providers.map((provider, index) => {
          const isBusy = signInMutation.isPending && signInMutation.variables.id === provider.id;
          return (
            <Button
              key={provider.id}
              label={t('auth.continueWith', { provider: provider.displayName })}
              variant={index === 0 ? 'primary' : 'secondary'}
              isBusy={isBusy}
              isDisabled={signInMutation.isPending && !isBusy}
              onPress={() => signInMutation.mutate(provider)}
            />
          );
        })}
      </>
    );
  }
  if (configQuery.isPaused)
    return <InlineNotice icon={WifiOff} tone="warning" message={t('errors.unreachable')} />;
  if (configQuery.error) {
    return (
      <>
        <InlineNotice message={getErrorMessage(configQuery.error)} />
        <Button label={t('common.retry')} onPress={() => configQuery.refetch()} />
      </>
    );
  }
  return (
    <Skeleton>
      <SkeletonShape style={tw`h-12 rounded-control`} />
    </Skeleton>
  );
}
