import { createContext, type ComponentType } from 'react';
import type { CitationSpan, MarkdownImage } from '../../services/markdown/markdownTypes';
import type { TextVariant } from '../../theme/typography';

export interface MarkdownOptions {
  /** The style of running text. */
  variant?: TextVariant;
  CitationComponent?: ComponentType<{ citation: CitationSpan }>;
  ImageListComponent?: ComponentType<{ images: MarkdownImage[] }>;
}

export const MarkdownContext = createContext<MarkdownOptions>({});
