import { splitReply } from '@saanjh/contracts/journal/replies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssistantIndicator } from '../../../components/artwork/AssistantIndicator';
import { AiNotice } from '../../../components/text/AiNotice';
import { MemberText } from '../../../components/text/MemberText';
import { Text } from '../../../components/text/Text';
import { useTheme } from '../../../theme/ThemeProvider';

export function CompanionQuestion({ text }: { text: string }): ReactNode {
  return <MemberText role="heading" variant="headline" color="primary" text={text} />;
}

export function CompanionReply({ text, isStreaming }: { text: string; isStreaming?: boolean }): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const { reflection, question } = splitReply(text);
  return (
    <View aria-busy={isStreaming} style={tw`gap-4`}>
      <View style={tw.style('card gap-3 p-4', !isLargeText && 'flex-row')}>
        <AssistantIndicator size={26} isWorking={isStreaming} />
        <View style={tw.style('justify-center gap-1.5', !isLargeText && 'flex-1')}>
          {reflection === '' ? (
            <Text color="textSecondary">{t('journal.entry.companionThinking')}</Text>
          ) : (
            <>
              <MemberText text={reflection} />
              <AiNotice />
            </>
          )}
        </View>
      </View>
      {question !== '' && <CompanionQuestion text={question} />}
    </View>
  );
}
