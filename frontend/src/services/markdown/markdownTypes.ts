export interface SpanStyle {
  isBold?: boolean;
  isItalic?: boolean;
  isStruck?: boolean;
  isCode?: boolean;
}

interface TextSpan extends SpanStyle {
  type: 'text';
  text: string;
}

/** One source number of a `[n]` marker. `markerOffset` is the marker's index in the markdown. */
export interface CitationSpan {
  type: 'citation';
  markerOffset: number;
  sourceIndex: number;
}

export type Span = TextSpan | CitationSpan;

export interface MarkdownImage {
  reference: string;
  caption: string;
}

export type Block =
  | { type: 'paragraph'; spans: Span[] }
  | { type: 'heading'; level: number; spans: Span[] }
  | { type: 'list'; firstNumber: number | null; items: Block[][] }
  | { type: 'quote'; blocks: Block[] }
  | { type: 'code'; text: string }
  /** The first row is the header. */
  | { type: 'table'; rows: Span[][][] }
  | { type: 'images'; images: MarkdownImage[] }
  | { type: 'rule' };

export type BlockOfType<Type extends Block['type']> = Extract<Block, { type: Type }>;

/** What retrieval returned. Any other marker stays plain text, and any other image is dropped. */
export interface MarkdownReferences {
  sources: readonly { index: number }[];
  images: readonly { reference: string }[];
}
