import type { VibeAnswer } from '@saanjh/contracts/vibe/messages';
import { t } from 'i18next';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AssistantIndicator } from '../../components/artwork/AssistantIndicator';
import { Icon } from '../../components/artwork/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/text/Text';
import { getSourceCategory } from '../../services/vibe/sources';
import { useTheme } from '../../theme/ThemeProvider';
import { SourceListSheet } from './sources/SourceListSheet';

function getStatusLabel({ state, stage, sources }: VibeAnswer): string {
  const [firstSource] = sources;
  if (state === 'streaming') return t(`vibe.stages.${stage}`);
  if (state === 'stopped') return t('vibe.answer.stopped');
  return firstSource
    ? t(`vibe.sources.count.${getSourceCategory(firstSource)}`, { count: sources.length })
    : t('common.tabs.vibe');
}

/** The line above an answer: the stage while Vibe works, and then what it read, which opens the list of sources. */
export function AnswerStatus({ answer }: { answer: VibeAnswer }): ReactNode {
  const { tw } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rowStyle = tw`-my-2 min-h-11 flex-row items-center gap-2 self-start py-2`;
  const status = (
    <>
      <AssistantIndicator size={22} isWorking={answer.state === 'streaming'} />
      <Text variant="secondary" color="textSecondary" aria-live="polite" style={tw`shrink`}>
        {getStatusLabel(answer)}
      </Text>
    </>
  );

  if (answer.sources.length === 0) return <View style={rowStyle}>{status}</View>;

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={rowStyle}>
        {status}
        <Icon icon={ChevronDown} size={16} color="textSecondary" />
      </Touchable>
      {isSheetOpen && <SourceListSheet sources={answer.sources} onHidden={() => setIsSheetOpen(false)} />}
    </>
  );
}
