import Eraser from 'lucide-react-native/icons/eraser';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconText } from '../../components/text/IconText';
import { MemberText } from '../../components/text/MemberText';
import type { Turn } from '../../services/vibe/turns';
import { useTheme } from '../../theme/ThemeProvider';
import { AnswerView } from './AnswerView';

export const TurnView = memo(function TurnView({
  isLatest,
  ...turn
}: Turn & { isLatest: boolean }): ReactNode {
  const { tw, radii } = useTheme();
  const { t } = useTranslation();
  const { question, answer } = turn;

  return (
    <View collapsable={false} style={tw`gap-3 pb-4`}>
      <MemberText
        selectable
        text={question.content}
        style={[
          tw`max-w-[85%] self-end rounded-bubble bg-surfaceMuted px-3.5 py-2.5`,
          { borderBottomEndRadius: radii.bubbleTail },
        ]}
      />
      {answer ? (
        <AnswerView key={answer.id} turn={{ ...turn, answer }} canRetry={isLatest} />
      ) : (
        <IconText icon={Eraser} style={tw`outlined gap-2.5 rounded-tile border-dashed p-3`}>
          {t('vibe.answer.removed')}
        </IconText>
      )}
    </View>
  );
});
