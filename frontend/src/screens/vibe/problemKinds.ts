import type { VibeAnswer } from '@saanjh/contracts/vibe/messages';
import type { AnsweredTurn } from '../../services/vibe/turns';

type ProblemKind = 'unsent' | 'failed' | 'blocked' | 'unsupported_citation' | VibeAnswer['notice'];

const RETRYABLE_KINDS: ProblemKind[] = ['unsent', 'failed', 'search_unavailable', 'pages_unreadable'];

/** An answer shows only the most serious of its problems. */
export function getProblemKind({ answer, sendErrorCode }: AnsweredTurn): ProblemKind {
  if (sendErrorCode) return 'unsent';
  if (answer.state === 'failed' || answer.state === 'blocked') return answer.state;
  if (answer.citations.some(({ supportStatus }) => supportStatus === 'unsupported'))
    return 'unsupported_citation';
  return answer.notice;
}

/** The notice of such a problem has its own Retry button. */
export function hasRetryableProblem(turn: AnsweredTurn): boolean {
  return RETRYABLE_KINDS.includes(getProblemKind(turn));
}
