import type { LanguageCode } from '@saanjh/contracts/languages';
import { useMutation } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageGrid } from '../../components/languages/LanguageGrid';
import { ListGroup } from '../../components/layout/ListGroup';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SwitchRow } from '../../components/layout/SwitchRow';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { useAccount } from '../../hooks/useAccount';
import { updateAccount } from '../../services/session/account';
import { getAppLanguage } from '../../store/preferences';

export function VibeLanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const saveMutation = useMutation({
    mutationFn: (vibeLanguage: LanguageCode | null) => updateAccount({ vibeLanguage }),
    scope: { id: 'vibeLanguage' },
  });
  const language = saveMutation.isPending ? saveMutation.variables : account.vibeLanguage;
  return (
    <Screen>
      <ScreenHeader title={t('settings.vibeLanguage.title')} />
      <OfflineNotice message={t('common.needsInternet')} />
      <ScrollContent>
        <ListGroup>
          <SwitchRow
            icon={Sparkles}
            title={t('settings.vibeLanguage.automatic')}
            subtitle={t('settings.vibeLanguage.automaticDescription')}
            isOn={language === null}
            onChange={(isOn) => saveMutation.mutate(isOn ? null : getAppLanguage())}
          />
        </ListGroup>
        <LanguageGrid value={language} onChange={saveMutation.mutate} />
      </ScrollContent>
    </Screen>
  );
}
