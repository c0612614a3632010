import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Citation, SupportStatus } from '@saanjh/contracts/vibe/sources';
import type { Turn } from '../pipeline/turn';
import type { SelectedSource } from '../sources/selectSources';
import { extractClaims } from './claims';
import { checkClaimLexically, type LexicalResult } from './lexicalCheck';
import { checkWithModel } from './modelCheck';
import { EMPTY_EXCERPT, findClosestExcerpt } from './quotes';

const STATUS_BY_VERDICT: Record<LexicalResult['verdict'], SupportStatus> = {
  match: 'lexical_match',
  number_absent: 'unsupported',
  undecided: 'unchecked',
};

/** Gives each cited claim a quote and a status. A marker whose number is not a source gets no citation. */
export async function checkCitations(
  turn: Turn,
  content: string,
  sources: SelectedSource[],
): Promise<Citation[]> {
  const citations: Citation[] = [];
  for (const citedClaim of extractClaims(content)) {
    const source = sources[citedClaim.sourceIndex - 1];
    if (!source) continue;
    const { verdict, passage } = checkClaimLexically(citedClaim.claim, source.passages);
    const excerpt = passage ? findClosestExcerpt(citedClaim.claim, passage) : EMPTY_EXCERPT;
    citations.push({ ...citedClaim, ...excerpt, supportStatus: STATUS_BY_VERDICT[verdict] });
    await yieldToEventLoop();
  }
  if (citations.every(({ supportStatus }) => supportStatus !== 'unchecked')) return citations;

  try {
    return await checkWithModel(turn, citations, sources);
  } catch (error) {
    turn.context.logger.warn({ err: error }, 'Checking citations with the model failed');
    return citations;
  }
}
