import type { Citation } from '@saanjh/contracts/vibe/sources';
import { createTaskMessages } from '../../../integrations/model/taskMessages';
import { takeWithinTokenCount } from '../../../integrations/model/tokenBudget';
import { getRemainingTokenCount, getTokenBudget } from '../pipeline/contextBudget';
import type { Turn } from '../pipeline/turn';
import {
  SUPPORT_INSTRUCTIONS,
  SUPPORT_SCHEMA_NAME,
  supportVerdictsSchema,
  type SupportInput,
} from '../prompts/checkCitations.prompt';
import type { SelectedSource } from '../sources/selectSources';
import { findSentenceRanges } from '../sources/sentences';
import { cutExcerpt, type Excerpt } from './quotes';

/** Every sentence that the model read in `source`. */
function listSentences({ selectedPassages }: SelectedSource): Excerpt[] {
  return selectedPassages.flatMap((passage) =>
    findSentenceRanges(passage.text).map((range) => cutExcerpt(passage, range)),
  );
}

/**
 * Resolves the `unchecked` citations in one call. The model returns only the index of a sentence, so a quote is always
 * the source's own text.
 */
export async function checkWithModel(
  { context, signal }: Turn,
  citations: Citation[],
  sources: SelectedSource[],
): Promise<Citation[]> {
  const uncheckedClaims = citations.flatMap(({ supportStatus, sourceIndex, claim }, index) =>
    supportStatus === 'unchecked' ? [{ index, source: sourceIndex, text: claim }] : [],
  );
  const citedSources = sources.filter(({ source }) =>
    uncheckedClaims.some((claim) => claim.source === source.index),
  );
  const sentencesBySourceIndex = new Map(
    citedSources.map((cited) => [cited.source.index, listSentences(cited)]),
  );
  const promptSources = [...sentencesBySourceIndex].map(([number, sentences]) => ({
    number,
    sentences: [...sentences.map(({ quote }) => quote).entries()],
  }));
  const claims = takeWithinTokenCount(
    uncheckedClaims,
    getRemainingTokenCount(context, SUPPORT_INSTRUCTIONS, promptSources),
  );

  const { verdicts } = await context.integrations.chatModel.generateObject({
    schemaName: SUPPORT_SCHEMA_NAME,
    schema: supportVerdictsSchema,
    messages: createTaskMessages(SUPPORT_INSTRUCTIONS, {
      sources: promptSources,
      claims,
    } satisfies SupportInput),
    maxOutputTokens: getTokenBudget(context, 'output'),
    signal,
  });

  return citations.map((citation, index) => {
    const verdict = verdicts.find(({ claimIndex }) => claimIndex === index);
    if (!verdict || !claims.some((claim) => claim.index === index)) return citation;
    const sentence = sentencesBySourceIndex.get(citation.sourceIndex)?.[verdict.sentenceIndex ?? -1];
    return sentence
      ? { ...citation, ...sentence, supportStatus: 'model_match' }
      : { ...citation, supportStatus: 'unsupported' };
  });
}
