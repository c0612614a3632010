import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.discover')} />
    </Screen>
  );
}
