import type { Citation, Source } from '@saanjh/contracts/vibe/sources';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Quote from 'lucide-react-native/icons/quote';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TextSearch from 'lucide-react-native/icons/text-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssistantIndicator } from '../../../components/artwork/AssistantIndicator';
import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { IconText } from '../../../components/text/IconText';
import { MemberText } from '../../../components/text/MemberText';
import { Paragraph } from '../../../components/text/Paragraph';
import { Text } from '../../../components/text/Text';
import { getSourceCategory, getSourceOrigin, getSourceTitle } from '../../../services/vibe/sources';
import { useTheme } from '../../../theme/ThemeProvider';
import { openSource } from './openSource';
import { SourceNumber } from './SourceNumber';

const STATUS_STYLES = {
  lexical_match: { icon: TextSearch, color: 'success' },
  model_match: { icon: Sparkles, color: 'accent' },
  unsupported: { icon: TriangleAlert, color: 'warning' },
  unchecked: { icon: CircleQuestionMark, color: 'textSecondary' },
} as const;

interface CitationSheetProps {
  source: Source;
  /** Absent until the answer has been checked, and in an answer that was stopped. */
  citation: Citation | undefined;
  isCheckPending: boolean;
  onHidden(): void;
}

function SourceExcerpt({ citation }: { citation: Citation }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { textBefore, quote, textAfter, supportStatus } = citation;
  const isMatch = supportStatus === 'lexical_match' || supportStatus === 'model_match';

  return (
    <View style={tw`card gap-2 p-4`}>
      <IconText icon={Quote}>{t(isMatch ? 'vibe.citation.quote' : 'vibe.citation.closestQuote')}</IconText>
      <Paragraph selectable variant="reading" text={textBefore + quote}>
        {textBefore}
        <Text style={isMatch ? tw`bg-highlight` : tw`bg-surfaceMuted`}>{quote}</Text>
        {textAfter}
      </Paragraph>
    </View>
  );
}

/** Puts a claim beside the passage that the server compared it with, and says what the check found. */
export function CitationSheet({ source, citation, isCheckPending, onHidden }: CitationSheetProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const supportStatus = citation?.supportStatus ?? 'unchecked';

  function openOriginal(): void {
    setIsVisible(false);
    openSource(source);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
      footer={
        <>
          <IconText {...STATUS_STYLES[supportStatus]} maxScale={1.4} weight="semibold" aria-live="polite">
            {t(
              !citation && isCheckPending ? 'vibe.stages.checking' : `vibe.citation.status.${supportStatus}`,
            )}
          </IconText>
          <Button
            isCompact={isLargeText}
            icon={ExternalLink}
            label={t(`vibe.sources.open.${getSourceCategory(source)}`)}
            onPress={openOriginal}
          />
        </>
      }
    >
      <View style={tw`gap-1.5`}>
        <View style={tw`flex-row items-center gap-2`}>
          <SourceNumber index={source.index} />
          <Text variant="secondary" color="textSecondary" style={tw`shrink`}>
            {getSourceOrigin(source)}
          </Text>
        </View>
        <Text role="heading" variant="headline" numberOfLines={3}>
          {getSourceTitle(source)}
        </Text>
      </View>
      {citation && citation.quote !== '' && <SourceExcerpt citation={citation} />}
      {citation && (
        <View style={tw`gap-1 rounded-card bg-surfaceMuted px-4 py-3`}>
          <View style={tw`flex-row items-center gap-1.5`}>
            <AssistantIndicator size={14} />
            <Text variant="secondary" color="textSecondary" style={tw`shrink`}>
              {t('vibe.citation.claim')}
            </Text>
          </View>
          <MemberText text={citation.claim} />
        </View>
      )}
    </Sheet>
  );
}
