import type { QueryInput, SearchPlan } from '../../../../src/services/vibe/prompts/writeQueries.prompt';
import { extractKeywords, extractStems } from '../../language/keywords';
import { parsePastPeriod } from './dates';
import { parseQuestions } from './questions';

/** Words that say where to search, and not what for. */
const REQUEST_WORDS =
  /\b(feed|posts?|post(?:ed|ing)|people|person|friends?|anyone|anything|someone|everyone|saying|said|new|latest|lately|recent(?:ly)?|been|happening|accounts?|profile|user|named|called|message|saanjh|journal|diary|chronicle|entry|entries|write|wrote|written|mention(?:ed)?|feel(?:ing)?|felt|mood|last|according|maine|likha|tha)\b|मैंने|मेरी|लिखा|डायरी|फ़ीड|எழுதினேன்/gi;

function createSearches(words: string[]): SearchPlan['searches'] {
  return words.length > 0 ? [{ query: words.join(' '), englishQuery: '' }] : [];
}

function planWebSearches({ message, earlierExchanges }: QueryInput): SearchPlan['searches'] {
  if (/https?:/.test(message)) return [];
  return parseQuestions(
    message,
    earlierExchanges.map(({ question }) => question),
  ).map(({ keywords, englishKeywords }) => ({
    query: keywords.join(' '),
    englishQuery: englishKeywords.join(' '),
  }));
}

export function planSearch(input: QueryInput): SearchPlan {
  const topic = input.message.replace(REQUEST_WORDS, '');
  const noDates = { firstDate: null, lastDate: null };
  switch (input.target) {
    case 'web':
      return { searches: planWebSearches(input), ...noDates };
    case 'people':
      return { searches: createSearches(extractKeywords(topic)), ...noDates };
    case 'feed':
      return { searches: createSearches(extractStems(topic.replace(/\btoday\b/i, ''))), ...noDates };
    case 'journal': {
      const { range, remainingText } = parsePastPeriod(input.message, input.localTime);
      return {
        searches: createSearches(extractStems(remainingText.replace(REQUEST_WORDS, ''))),
        ...noDates,
        ...range,
      };
    }
  }
}
