import type { VibeAnswer } from '@saanjh/contracts/vibe/messages';
import { useMemo, useState, type ReactNode } from 'react';
import { Markdown } from '../../components/markdown/Markdown';
import type { CitationSpan } from '../../services/markdown/markdownTypes';
import { useAnswerContent } from '../../services/vibe/liveTurns';
import { findCitation } from '../../services/vibe/sources';
import { isTextPartial } from '../../services/vibe/turns';
import { AnswerSourcesContext } from './sources/answerSourcesContext';
import { CitationButton } from './sources/CitationButton';
import { CitationSheet } from './sources/CitationSheet';
import { SourceImageList } from './sources/SourceImageList';

/** An answer's markdown, with its citation markers, image lists and citation sheet. */
export function AnswerText({ answer }: { answer: VibeAnswer }): ReactNode {
  const { sources, images, citations } = answer;
  const content = useAnswerContent(answer);
  const [selectedCitation, setSelectedCitation] = useState<CitationSpan | null>(null);
  const references = useMemo(() => ({ sources, images }), [sources, images]);
  const answerSources = useMemo(
    () => ({ ...references, citations, onSelectCitation: setSelectedCitation }),
    [references, citations],
  );
  const selectedSource = sources.find(({ index }) => index === selectedCitation?.sourceIndex);

  return (
    <AnswerSourcesContext value={answerSources}>
      <Markdown
        hasCards
        text={content}
        isPartial={isTextPartial(answer)}
        references={references}
        CitationComponent={CitationButton}
        ImageListComponent={SourceImageList}
      />
      {selectedCitation && selectedSource && (
        <CitationSheet
          source={selectedSource}
          citation={findCitation(citations, selectedCitation)}
          isCheckPending={answer.state === 'streaming'}
          onHidden={() => setSelectedCitation(null)}
        />
      )}
    </AnswerSourcesContext>
  );
}
