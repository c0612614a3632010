import type { VibeAnswer } from '@saanjh/contracts/vibe/messages';
import { createContext } from 'react';
import type { CitationSpan } from '../../../services/markdown/markdownTypes';

interface AnswerSources extends Pick<VibeAnswer, 'sources' | 'images' | 'citations'> {
  onSelectCitation?(citation: CitationSpan): void;
}

/** Reaches markers and image lists without rendering the markdown blocks around them again. */
export const AnswerSourcesContext = createContext<AnswerSources>({ sources: [], images: [], citations: [] });
