import { LANGUAGES, type LanguageCode } from '@saanjh/contracts/languages';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { LanguageGrid } from '../../../components/languages/LanguageGrid';
import { Sheet } from '../../../components/overlays/Sheet';
import { forceTextDirection, isolateText } from '../../../i18n/scripts';
import { pauseConversation } from '../../../services/voice/voiceConversation';
import { useVoiceState } from '../../../services/voice/voiceState';
import { useTheme } from '../../../theme/ThemeProvider';

/** Shows the conversation's language, or the change that was just detected. A tap chooses another. */
export function LanguageChip({ onSelected }: { onSelected(): unknown }): ReactNode {
  const { tw, isRightToLeft } = useTheme();
  const { t } = useTranslation();
  const language = useVoiceState((state) => state.language);
  const previousLanguage = useVoiceState((state) => state.previousLanguage);
  const [isChoosing, setIsChoosing] = useState(false);
  const label = [previousLanguage, language]
    .flatMap((code) => (code ? isolateText(LANGUAGES[code].nativeName) : []))
    .join(isRightToLeft ? ' ← ' : ' → ');

  function openSheet(): void {
    pauseConversation();
    setIsChoosing(true);
  }

  function selectLanguage(selectedLanguage: LanguageCode): void {
    useVoiceState.setState({ language: selectedLanguage });
    setIsChoosing(false);
    onSelected();
  }

  return (
    <>
      <Button
        isCompact
        variant="outlined"
        icon={Languages}
        label={forceTextDirection(label, isRightToLeft)}
        aria-label={t('auth.changeLanguage', { language: LANGUAGES[language].nativeName })}
        onPress={openSheet}
        style={tw`self-center`}
      />
      <Sheet
        title={t('vibe.voice.languageTitle')}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
      >
        <LanguageGrid value={language} onChange={selectLanguage} />
      </Sheet>
    </>
  );
}
