import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/layout/ListRow';
import { getErrorMessage } from '../../i18n/errorMessages';
import { getPlatform } from '../../platform/platformServices';
import { copyText } from '../../services/clipboard';
import { useAppConfigQuery } from '../../services/session/authentication';

/** Copies the address on a phone that has no mail app. */
function openMailApp(emailAddress: string): void {
  getPlatform()
    .sharing.openExternalUrl(`mailto:${emailAddress}`)
    .catch(() => copyText(emailAddress));
}

export function SupportRow(): ReactNode {
  const { t } = useTranslation();
  const { data: config, error, isPaused, refetch } = useAppConfigQuery();
  const loadingStatus = error
    ? getErrorMessage(error)
    : t(isPaused ? 'common.needsInternet' : 'common.loading');
  return (
    <ListRow
      icon={LifeBuoy}
      title={t('settings.support')}
      subtitle={config?.supportEmail ?? loadingStatus}
      onPress={() => (config ? openMailApp(config.supportEmail) : refetch())}
    />
  );
}
