import type { Source, SourceImage } from '@saanjh/contracts/vibe/sources';
import { estimateTokenCount } from '../../../integrations/model/tokenBudget';
import type { PageImage } from '../../../integrations/pages/pageFetcher';
import type { PromptSource } from '../prompts/answer.prompt';
import { interleaveLists } from './interleave';
import type { Passage } from './passages';
import { rankPassages } from './rankPassages';

const MAX_PASSAGES_PER_QUERY = 10;
const MIN_SHARE_OF_BEST_SCORE = 0.15;
const MAX_IMAGE_COUNT = 6;

type WithoutIndex<Variant> = Variant extends Source ? Omit<Variant, 'index'> : never;

/** A page, post or journal day that retrieval found. */
export interface SourceDocument {
  source: WithoutIndex<Source>;
  passages: Passage[];
  images: PageImage[];
  /** The member asked for this very document, so it is read from its start even when no query matches it. */
  isRequested: boolean;
}

export interface SelectedSource {
  source: Source;
  /** The whole document, which citations are checked against. */
  passages: Passage[];
  /** The part that the model reads. */
  selectedPassages: Passage[];
  images: SourceImage[];
}

export function createPromptSource({ source, selectedPassages, images }: SelectedSource): PromptSource {
  return {
    number: source.index,
    kind: source.kind,
    title: source.title,
    passages: selectedPassages.map(({ heading, text }) => ({ heading, text })),
    images: images.map(({ reference, caption }) => ({ reference, caption })),
  };
}

/** Interleaves the rankings of `queries` and the requested documents, so that every question gets its best passages. */
async function orderPassages(documents: SourceDocument[], queries: string[]): Promise<Set<Passage>> {
  const allPassages = documents.flatMap(({ passages }) => passages);
  const rankedLists: Passage[][] = [];
  for (const query of queries) {
    const ranking = (await rankPassages(query, allPassages)).slice(0, MAX_PASSAGES_PER_QUERY);
    const minScore = (ranking[0]?.score ?? 0) * MIN_SHARE_OF_BEST_SCORE;
    rankedLists.push(ranking.filter(({ score }) => score >= minScore).map(({ passage }) => passage));
  }
  const requestedLists = documents.filter(({ isRequested }) => isRequested).map(({ passages }) => passages);
  return new Set(interleaveLists([...rankedLists, ...requestedLists]));
}

/** Numbers the documents in the order of their best passage, and their images likewise. */
function numberSources(documents: SourceDocument[], chosenPassages: Passage[]): SelectedSource[] {
  const chosenDocuments = new Set(
    chosenPassages.flatMap((passage) => documents.filter(({ passages }) => passages.includes(passage))),
  );
  let imageCount = 0;
  return [...chosenDocuments].map(({ source, passages, images }, documentIndex) => {
    const index = documentIndex + 1;
    const numberedImages = images.slice(0, MAX_IMAGE_COUNT - imageCount).map((image, imageIndex) => ({
      ...image,
      reference: `image:${imageCount + imageIndex + 1}`,
      sourceIndex: index,
    }));
    imageCount += numberedImages.length;
    const selectedPassages = passages.filter((passage) => chosenPassages.includes(passage));
    return { source: { ...source, index }, passages, selectedPassages, images: numberedImages };
  });
}

/** Chooses the best passages that fit in `maxTokenCount`. A document without one is not a source. */
export async function selectSources(
  documents: SourceDocument[],
  queries: string[],
  maxTokenCount: number,
): Promise<SelectedSource[]> {
  const chosenPassages: Passage[] = [];
  for (const passage of await orderPassages(documents, queries)) {
    const promptSources = numberSources(documents, [...chosenPassages, passage]).map(createPromptSource);
    if (estimateTokenCount(JSON.stringify(promptSources)) > maxTokenCount) break;
    chosenPassages.push(passage);
  }
  return numberSources(documents, chosenPassages);
}
