import { useNavigation } from '@react-navigation/native';
import type { Memory } from '@saanjh/contracts/vibe/memories';
import type { VibeAnswer } from '@saanjh/contracts/vibe/messages';
import Brain from 'lucide-react-native/icons/brain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssistantIndicator } from '../../components/artwork/AssistantIndicator';
import { Touchable } from '../../components/controls/Touchable';
import { HelplineCard } from '../../components/HelplineCard';
import { PersonRow } from '../../components/people/PersonRow';
import { Skeleton, SkeletonShape } from '../../components/states/Skeleton';
import { IconText } from '../../components/text/IconText';
import { isolateText } from '../../i18n/scripts';
import { hasActionEnded } from '../../services/vibe/actions';
import { retryTurn } from '../../services/vibe/questions';
import type { AnsweredTurn } from '../../services/vibe/turns';
import { useTheme } from '../../theme/ThemeProvider';
import { ActionCard } from './actions/ActionCard';
import { AnswerProblem } from './AnswerProblem';
import { AnswerStatus } from './AnswerStatus';
import { AnswerText } from './AnswerText';
import { AnswerToolbar } from './AnswerToolbar';
import { hasRetryableProblem } from './problemKinds';
import { SourceChips } from './sources/SourceChips';

interface AnswerViewProps {
  turn: AnsweredTurn;
  canRetry: boolean;
}

function AnswerSkeleton(): ReactNode {
  const { tw } = useTheme();

  return (
    <Skeleton style={tw`gap-2.5 py-1`}>
      <SkeletonShape />
      <SkeletonShape style={tw`w-3/5`} />
    </Skeleton>
  );
}

function SavedMemoriesLink({ memories }: { memories: Memory[] }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Memory')}
      style={tw`min-h-11 max-w-full justify-center self-start rounded-tile bg-surfaceMuted px-3 py-2`}
    >
      <IconText icon={Brain} color="accent">
        {t('vibe.answer.remembered', { fact: memories.map(({ text }) => isolateText(text)).join(' · ') })}
      </IconText>
    </Touchable>
  );
}

/** The sun and the answer's text. Above an action card they share one row. */
function AnswerBody({ answer }: { answer: VibeAnswer }): ReactNode {
  const { tw } = useTheme();
  const isStreaming = answer.state === 'streaming';

  if (!answer.action || isStreaming) {
    return (
      <View style={tw`gap-2`}>
        <AnswerStatus answer={answer} />
        {answer.content === '' ? isStreaming && <AnswerSkeleton /> : <AnswerText answer={answer} />}
      </View>
    );
  }
  // The text introduces a draft, which is wrong once the action is executed or cancelled.
  if (hasActionEnded(answer.action)) return null;
  return (
    <View style={tw`flex-row items-center gap-2 py-0.5`}>
      <AssistantIndicator size={22} />
      <View style={tw`shrink`}>
        <AnswerText answer={answer} />
      </View>
    </View>
  );
}

export function AnswerView({ turn, canRetry }: AnswerViewProps): ReactNode {
  const { tw } = useTheme();
  const { answer } = turn;
  const onRetry = canRetry ? () => retryTurn(turn) : undefined;
  const isStreaming = answer.state === 'streaming';
  const hasToolbar = answer.state === 'stopped' || (!isStreaming && answer.content !== '');

  return (
    <View>
      <View style={tw`gap-2`}>
        <AnswerBody answer={answer} />
        {answer.people.length > 0 && (
          <View style={tw`card px-4 py-1`}>
            {answer.people.map((person) => (
              <PersonRow key={person.id} person={person} />
            ))}
          </View>
        )}
        {answer.action && !isStreaming && <ActionCard threadId={answer.threadId} action={answer.action} />}
        {answer.showsHelpline && <HelplineCard />}
        <SourceChips sources={answer.sources} />
        <AnswerProblem turn={turn} onRetry={onRetry} />
        {answer.savedMemories.length > 0 && <SavedMemoriesLink memories={answer.savedMemories} />}
      </View>
      {hasToolbar && !answer.action && (
        <AnswerToolbar answer={answer} onRetry={hasRetryableProblem(turn) ? undefined : onRetry} />
      )}
    </View>
  );
}
