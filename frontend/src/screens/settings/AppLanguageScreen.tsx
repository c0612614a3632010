import { LANGUAGES, type LanguageCode } from '@saanjh/contracts/languages';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageGrid } from '../../components/languages/LanguageGrid';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { isolateText } from '../../i18n/scripts';
import { changeAppLanguage, isRestartRequired } from '../../services/appearance';
import { askConfirmation } from '../../store/dialogs';
import { useAppLanguage } from '../../store/preferences';
import { showErrorToast } from '../../store/toasts';

export function AppLanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const appLanguage = useAppLanguage();

  function confirmRestart(language: LanguageCode): Promise<boolean> {
    return askConfirmation({
      icon: Languages,
      title: t('settings.language.restartTitle', { language: isolateText(LANGUAGES[language].nativeName) }),
      message: t('settings.language.restartMessage'),
      confirmLabel: t('settings.language.restart'),
    });
  }

  async function selectLanguage(language: LanguageCode): Promise<void> {
    if (isRestartRequired(language) && !(await confirmRestart(language))) return;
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
