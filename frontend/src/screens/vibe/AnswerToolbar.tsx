import type { VibeAnswer } from '@saanjh/contracts/vibe/messages';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { AiNotice } from '../../components/text/AiNotice';
import { IconText } from '../../components/text/IconText';
import { getPlatform } from '../../platform/platformServices';
import { copyText } from '../../services/clipboard';
import { runWithoutLocking } from '../../services/lock/autoLock';
import { formatAnswerWithSources } from '../../services/vibe/sources';
import { readAloud, stopReadingAloud, useReadAloud } from '../../services/voice/readAloud';
import { showReportSheet } from '../../store/reportSheet';
import { showErrorToast } from '../../store/toasts';
import { useTheme } from '../../theme/ThemeProvider';

const BUTTON_PROPS = { variant: 'plain', size: 38 } as const;

export function AnswerToolbar({ answer, onRetry }: { answer: VibeAnswer; onRetry?(): void }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isReading = useReadAloud(({ answerId }) => answerId === answer.id);
  const hasText = answer.content !== '';

  function shareAnswer(): void {
    runWithoutLocking(() => getPlatform().sharing.shareText(formatAnswerWithSources(answer))).catch(
      showErrorToast,
    );
  }

  return (
    <>
      <View style={tw`-ms-3 flex-row`}>
        {hasText && (
          <>
            <IconButton
              {...BUTTON_PROPS}
              icon={Copy}
              label={t('common.copy')}
              onPress={() => copyText(formatAnswerWithSources(answer))}
            />
            <IconButton
              {...BUTTON_PROPS}
              icon={isReading ? CircleStop : Volume2}
              color={isReading ? 'primary' : undefined}
              label={t(isReading ? 'vibe.answer.stopReading' : 'vibe.answer.readAloud')}
              onPress={isReading ? stopReadingAloud : () => readAloud(answer)}
            />
          </>
        )}
        {onRetry && (
          <IconButton {...BUTTON_PROPS} icon={RefreshCw} label={t('common.retry')} onPress={onRetry} />
        )}
        {hasText && !answer.containsJournalContent && (
          <>
            <IconButton {...BUTTON_PROPS} icon={Share} label={t('common.share')} onPress={shareAnswer} />
            <IconButton
              {...BUTTON_PROPS}
              icon={Flag}
              label={t('common.report')}
              onPress={() => showReportSheet({ targetType: 'vibe_answer', targetId: answer.id })}
            />
          </>
        )}
      </View>
      {answer.containsJournalContent && (
        <IconText icon={Lock} variant="caption" maxScale={1.4} style={tw`mb-1`}>
          {t('vibe.answer.private')}
        </IconText>
      )}
      {hasText && <AiNotice />}
    </>
  );
}
