import type { LanguageCode } from '@saanjh/contracts/languages';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageGrid } from '../../components/languages/LanguageGrid';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { changeAppLanguage, isRestartRequired } from '../../services/appearance';
import { askConfirmation } from '../../store/dialogs';
import { useAppLanguage } from '../../store/preferences';
import { showErrorToast } from '../../store/toasts';

export function AppLanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const appLanguage = useAppLanguage();

  function confirmRestart(): Promise<boolean> {
    return askConfirmation({
      icon: Languages,
      title: t('settings.language.restartTitle'),
      message: t('settings.language.restartMessage'),
      confirmLabel: t('settings.language.restart'),
    });
  }

  async function selectLanguage(language: LanguageCode): Promise<void> {
    if (isRestartRequired(language) && !(await confirmRestart())) return;
    await changeAppLanguage(language).catch(showErrorToast);
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings.language.title')} />
      <ScrollContent>
        <LanguageGrid value={appLanguage} onChange={selectLanguage} />
      </ScrollContent>
    </Screen>
  );
}
