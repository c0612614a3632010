import { useNavigation } from '@react-navigation/native';
import { LANGUAGES } from '@saanjh/contracts/languages';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { InlineNotice } from '../../../components/states/InlineNotice';
import { AiNotice } from '../../../components/text/AiNotice';
import { Text } from '../../../components/text/Text';
import { useFollowScroll } from '../../../hooks/useFollowScroll';
import { isolateText } from '../../../i18n/scripts';
import { useCurrentThread } from '../../../services/vibe/currentThread';
import { stopAnswer } from '../../../services/vibe/questions';
import { pauseConversation } from '../../../services/voice/voiceConversation';
import { useVoiceState } from '../../../services/voice/voiceState';
import { ThemeProvider, useTheme } from '../../../theme/ThemeProvider';
import { LanguageChip } from './LanguageChip';
import { useVoiceSession } from './useVoiceSession';
import { VoiceAnswer } from './VoiceAnswer';
import { VoiceBackground } from './VoiceBackground';
import { VoiceSun } from './VoiceSun';

const HINT_NAMES = {
  listening: 'listening',
  thinking: 'answering',
  speaking: 'answering',
  paused: 'paused',
} as const;

/** The phase, the live transcript or the sentence being spoken, and what to do next. */
function VoiceCaption(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const phase = useVoiceState((state) => state.phase);
  const caption = useVoiceState((state) => state.caption);
  const notice = useVoiceState((state) => state.notice);
  const language = useVoiceState((state) => state.language);

  return (
    <View style={tw`gap-2`}>
      <Text weight="semibold" color="primary" align="center" maxScale={1.5}>
        {t(`vibe.voice.phases.${phase}`)}
      </Text>
      {caption !== '' && (
        <Text variant="headline" align="center">
          {caption}
        </Text>
      )}
      <Text variant="secondary" color="textSecondary" align="center" maxScale={1.4} style={tw`mb-1`}>
        {t(`vibe.voice.hints.${HINT_NAMES[phase]}`)}
      </Text>
      {notice && (
        <InlineNotice
          tone="warning"
          message={t(`vibe.voice.notices.${notice}`, {
            language: isolateText(LANGUAGES[language].nativeName),
          })}
        />
      )}
    </View>
  );
}

function VoiceContent(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { threadId, mode } = useCurrentThread();
  const isListening = useVoiceState(({ phase }) => phase === 'listening');
  const restartListening = useVoiceSession();
  const { scrollProps } = useFollowScroll();

  function endVoiceMode(): void {
    stopAnswer();
    navigation.goBack();
  }

  return (
    <Screen>
      <VoiceBackground />
      <Text role="heading" variant="section" align="center" maxScale={1.3} style={tw`px-4 pb-1 pt-4`}>
        {t(`vibe.modes.${mode}`)}
      </Text>
      <LanguageChip onSelected={restartListening} />
      <ScrollContent {...scrollProps} contentContainerStyle={tw`pb-2`}>
        <VoiceSun onPress={restartListening} />
        <View style={tw`min-h-2/5 gap-3`}>
          <VoiceCaption />
          {threadId !== null && <VoiceAnswer threadId={threadId} />}
        </View>
      </ScrollContent>
      <View style={tw`flex-row items-center justify-center gap-7 py-3`}>
        <IconButton
          icon={KeyboardIcon}
          size={56}
          label={t('vibe.voice.typeInstead')}
          onPress={() => navigation.goBack()}
        />
        <IconButton
          icon={isListening ? Pause : Mic}
          variant="primary"
          size={76}
          label={t(isListening ? 'vibe.voice.pause' : 'vibe.voice.talk')}
          onPress={isListening ? pauseConversation : restartListening}
        />
        <IconButton icon={X} size={56} label={t('vibe.voice.end')} onPress={endVoiceMode} />
      </View>
      <AiNotice align="center" style={tw`px-4 pb-2`} />
    </Screen>
  );
}

/** Voice mode is always dark: in the member's theme when that is dark, and otherwise in Dusk. */
export function VoiceScreen(): ReactNode {
  const { id, mode } = useTheme();

  return (
    <ThemeProvider themeId={mode === 'dark' ? id : 'dusk'}>
      <VoiceContent />
    </ThemeProvider>
  );
}
