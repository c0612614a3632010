import { removeCitationMarkers } from '@saanjh/contracts/vibe/citationMarkers';
import type { VibeAnswer } from '@saanjh/contracts/vibe/messages';
import { takeWithinTokenCount, truncateToTokenCount } from '../../../integrations/model/tokenBudget';
import type { StoredMessage } from '../threads/message.repository';

export const WITHHELD_ANSWER = '(Withheld: this answer used the private journal.)';

const MARKDOWN_IMAGE = /!\[[^\]]*\]\([^)]*\) */g;
// Below one half, so that the latest question and its answer always fit together.
const MAX_SHARE_PER_MESSAGE = 0.4;

export interface Exchange {
  question: string;
  answer: string;
}

export interface StoredExchange extends Exchange {
  answerId: string;
  /** Not empty when the answer is marked `containsJournalContent`. */
  journalDates: string[];
  /** The pasted links among the answer's sources. */
  linkUrls: string[];
  /** The answer's sentences that cite a post. */
  postClaims: { postId: string; claim: string }[];
}

function listPostClaims({ citations, sources }: VibeAnswer): StoredExchange['postClaims'] {
  return citations.flatMap(({ sourceIndex, claim }) => {
    const source = sources.find(({ index }) => index === sourceIndex);
    return source?.kind === 'post' ? { postId: source.postId, claim } : [];
  });
}

/**
 * Pairs questions with their answers, oldest first, and leaves out refused and unanswered ones. Removes markers and
 * images, because their numbers would point at the next answer's sources.
 */
export function createHistory(messagesNewestFirst: StoredMessage[]): StoredExchange[] {
  return messagesNewestFirst.toReversed().flatMap(({ message, journalDates }, index, storedMessages) => {
    const question = storedMessages[index - 1]?.message;
    if (message.role === 'user' || message.state === 'blocked' || !message.content || !question) return [];
    return {
      answerId: message.id,
      question: question.content,
      answer: removeCitationMarkers(message.content.replace(MARKDOWN_IMAGE, '')),
      journalDates,
      linkUrls: message.sources.filter(({ kind }) => kind === 'link').map(({ url }) => url),
      postClaims: listPostClaims(message),
    };
  });
}

/** For steps whose output leaves the thread, as a search query or a draft does. */
export function withholdJournalAnswers(history: StoredExchange[]): Exchange[] {
  return history.map(({ question, answer, journalDates }) => ({
    question,
    answer: journalDates.length > 0 ? WITHHELD_ANSWER : answer,
  }));
}

/** The latest exchanges that fit in `maxTokenCount`, oldest first. */
export function takeLatestExchanges<Item extends Exchange>(history: Item[], maxTokenCount: number): Item[] {
  const maxMessageTokenCount = maxTokenCount * MAX_SHARE_PER_MESSAGE;
  const newestFirst = history.toReversed().map((exchange) => ({
    ...exchange,
    question: truncateToTokenCount(exchange.question, maxMessageTokenCount),
    answer: truncateToTokenCount(exchange.answer, maxMessageTokenCount),
  }));
  return takeWithinTokenCount(newestFirst, maxTokenCount).reverse();
}
