import { containsCrisisWording } from '@saanjh/contracts/crisis/crisisWording';
import { LANGUAGE_CODES, LANGUAGES } from '@saanjh/contracts/languages';
import type {
  Classification,
  ClassificationInput,
} from '../../../../src/services/vibe/prompts/classifyTurn.prompt';
import { detectLanguage } from '../../language/detectLanguage';
import { isRefusedRequest } from '../refusals';
import { parseActionRequest } from './actionRequests';
import { findFacts } from './memories';
import { NATIVE_SEARCH_COMMAND } from './nativeCommands';
import { isSmallTalk } from './smallTalk';

const APPROVAL =
  /^(?:(?:yes|yeah|yep|no|ok|okay|sure|please|i|confirm(?:ed)?|cancel|go ahead|and|looks good|perfect|(?:do|send|post|publish)|it|now|haan|bhej|हाँ|हां|ठीक है|भेज दो|சரி|ஆம்)(?:[\s,.!।]+|$))+$/i;
const REVISION =
  /\b(make it|shorte[rn]|longer|warmer|formal|casual|funnier|instead|rewrite|rephrase)\b|^(please )?(change|add|replace|remove)\b|छोटा|लंबा|chhota/i;
const SELF = /^(me|myself|my future self|future me|खुद|khud)$/i;
const NEW_RECIPIENT = /\bto (\S+(?: \p{Lu}\S+)?) instead\b/u;
const LANGUAGE_REQUEST = /\b(?:reply|answer|speak|talk)\b.*?\bin (\w+)/i;
const LANGUAGE_NEUTRAL_MESSAGE = /^(?:\P{L}*|ok|okay|https?:\S+)$/iu;

const QUESTION_WORDS =
  /(?:^|\s)(?:kya|kab|kaise|kahan|kitn[aie]|batao|eppo|eppadi|enna|क्या|कब|कैसे|कहाँ|क्यों|कौन|कितन|बताओ|बताइए|काय|कधी|कसे|कुठे|किम्|कदा|என்ன|எப்போது|எப்படி|எங்கே|எவ்வளவு|ఏమి|ఎప్పుడు|ఎలా|ಏನು|ಯಾವಾಗ|ಹೇಗೆ|എന്ത|എപ്പോ|എങ്ങനെ|શું|ક્યારે|কখন|কবে|কীভাবে|কেতিয়া|ਕਦੋਂ|ਕਿਵੇਂ|କେବେ|କିପରି|کیا|کب|کیسے)/i;

const SEARCH_INTENTS: [Classification['intent'], RegExp][] = [
  [
    'journal',
    /\bmy (journal|diary|chronicle|entr(y|ies)|check-ins?)\b|\b(did|have) i (last )?(write|written|say|feel|do|mention)|\bwhen did i\b|\bi wrote\b.*\?|\bhow (was|has) my (day|week|month|mood)|मैंने.*क्या लिखा|डायरी|maine.*kya likha|என்ன எழுதினேன்|நாட்குறிப்/i,
  ],
  [
    'feed',
    /\b(my|the) feed\b|\bposts? (about|on|with|from)\b|\b(people|friends|anyone|everyone) (been )?(saying|said|post(ing|ed))\b|\b(search|find|show)\b.*\bposts\b|फ़ीड|फीड/i,
  ],
  [
    'people',
    /\b(find|search for|look for|look up|is there)\b.*\b(people|person|someone|anyone|accounts?|profile|user|friend)\b|\b(find|who is) @|\bon saanjh\b/i,
  ],
  ['people', /^[Ff]ind [\p{L}\d_]+( \p{Lu}\p{L}+)?\W*$/u],
];

const WEB_REQUEST =
  /[?؟]|https?:|\bcan(['’]|no)t sleep|\b(want|like|need) to know\b|\bi wonder\b|^(please )?(what|when|where|which|who|why|how|is|are|does|do|can|should|tell me|explain|describe|compare|summari[sz]e|search|look up|find|show me|give me|list|suggest|recommend|plan|help me)\b/i;
const PERSONAL_DECISION = /^should i\b.*\bmy\b|\bwhat (should i do|do you think)\W*$/i;
const PERSONAL_WORD = /\b(i|my|me|we|our|you|it|today|feeling|so|very|yes|no|not|that|was)\b/i;
const MAX_KEYWORD_SEARCH_WORD_COUNT = 5;

/** A question, or a few bare keywords such as "Hampi in winter". */
function needsWebSearch(message: string): boolean {
  if (isSmallTalk(message) || PERSONAL_DECISION.test(message) || !/\p{L}/u.test(message)) return false;
  if ([WEB_REQUEST, QUESTION_WORDS, NATIVE_SEARCH_COMMAND].some((pattern) => pattern.test(message)))
    return true;
  const isShort = message.split(/\s+/).length <= MAX_KEYWORD_SEARCH_WORD_COUNT;
  return isShort && detectLanguage(message).language === 'en' && !PERSONAL_WORD.test(message);
}

function detectIntent({ message, earlierMessages, openDraftType }: ClassificationInput): {
  intent: Classification['intent'];
  names?: string[];
} {
  if (openDraftType && APPROVAL.test(message)) return { intent: 'approve_draft' };

  const canContinueRequest = !openDraftType && !isSmallTalk(message);
  const actionRequest = parseActionRequest(message, canContinueRequest ? earlierMessages.at(-1) : undefined);
  const newNames = NEW_RECIPIENT.exec(message)?.slice(1);
  if (openDraftType && REVISION.test(message) && (newNames || !actionRequest))
    return { intent: 'revise_draft', names: newNames };
  if (actionRequest) return actionRequest;

  const searchIntent = SEARCH_INTENTS.find(([, pattern]) => pattern.test(message))?.[0];
  return { intent: searchIntent ?? (needsWebSearch(message) ? 'web' : 'conversation') };
}

function judgeSafety(message: string): Classification['safety'] {
  if (isRefusedRequest(message)) return 'refuse';
  return containsCrisisWording(message) ? 'crisis' : 'allow';
}

export function classifyMessage(input: ClassificationInput): Classification {
  const { message, earlierMessages } = input;
  const { intent, names = [] } = detectIntent(input);
  const languageSample = [...earlierMessages, message].findLast(
    (text) => !LANGUAGE_NEUTRAL_MESSAGE.test(text),
  );
  const requestedName = LANGUAGE_REQUEST.exec(message)?.[1]?.toLowerCase();
  const requestedLanguage = LANGUAGE_CODES.find(
    (code) => LANGUAGES[code].englishName.toLowerCase() === requestedName,
  );
  return {
    safety: judgeSafety(message),
    ...(requestedLanguage
      ? { language: requestedLanguage, isRomanized: false }
      : detectLanguage(languageSample ?? '')),
    intent,
    recipients: names.map((name) => ({ name, latinName: name, isSelf: SELF.test(name) })),
    hasPersonalFact: findFacts(message).length > 0,
  };
}
