import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../states/EmptyState';

export function NoMatchState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} title={t('chat.list.noMatchTitle')} message={t('chat.list.noMatchMessage')} />
  );
}
