import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Text } from '../../../components/text/Text';
import type { CitationSpan } from '../../../services/markdown/markdownTypes';
import { findCitation } from '../../../services/vibe/sources';
import { useIsScreenReaderEnabled } from '../../../store/deviceStatus';
import { useTheme } from '../../../theme/ThemeProvider';
import { AnswerSourcesContext } from './answerSourcesContext';
import { getSourceNumberSize, SourceNumber } from './SourceNumber';

const SIDE_GAP = 1;
const HIT_SLOP = 14;
const HEIGHT_ABOVE_BASELINE = 0.78;

/** The inline number after a claim. A tap opens the citation sheet. */
export function CitationButton({ citation }: { citation: CitationSpan }): ReactNode {
  const { tw, fontScale } = useTheme();
  const { t } = useTranslation();
  const { citations, onSelectCitation } = useContext(AnswerSourcesContext);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const index = citation.sourceIndex;
  const isUnsupported = findCitation(citations, citation)?.supportStatus === 'unsupported';
  const { width, height } = getSourceNumberSize(fontScale, isUnsupported);
  const label = t(isUnsupported ? 'vibe.citation.unsupportedLabel' : 'vibe.citation.label', { index });
  const selectCitation = (): void => onSelectCitation?.(citation);

  // VoiceOver skips a view inside text, and reaches only nested text that has a role.
  if (isScreenReaderEnabled) {
    return (
      <Text role="link" color={isUnsupported ? 'warning' : 'primary'} onPress={selectCitation}>
        {`(${label})`}
      </Text>
    );
  }

  // A view inside text stands on the baseline. The pill hangs below its box, so that it does not stretch the line.
  return (
    <Touchable
      aria-label={label}
      hitSlop={HIT_SLOP}
      onPress={selectCitation}
      style={{ width: width + 2 * SIDE_GAP, height: height * HEIGHT_ABOVE_BASELINE }}
    >
      <View style={tw`absolute inset-x-0 top-0 items-center`}>
        <SourceNumber index={index} isUnsupported={isUnsupported} />
      </View>
    </Touchable>
  );
}
