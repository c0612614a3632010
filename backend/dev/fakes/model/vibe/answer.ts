import type { AnswerRequest } from './answerRequest';
import { getPhrases } from './phrases/phrasebook';
import { writeSmallTalk } from './smallTalk';
import { writePageAnswer, writeQuoteList } from './sourcedAnswer';

export function writeAnswer(request: AnswerRequest): string {
  const { replyLanguage, sources = [], people, unknownNames = [] } = request.context;
  const phrases = getPhrases(replyLanguage);
  if (request.isCrisis) return phrases.crisis;
  if (request.notice) return phrases[request.notice].replace('{names}', unknownNames.join(', '));
  if (people) return `${phrases.found} ${people.join(', ')}`;
  if (sources.length === 0) return writeSmallTalk(request.message, request.context, request.isMentor);

  const hasPages = sources.some(({ kind }) => kind === 'web' || kind === 'link');
  return hasPages ? writePageAnswer(request, sources) : writeQuoteList(request, sources);
}
