import { extractKeywords, extractSubjectWords } from '../../language/keywords';
import { NATIVE_SEARCH_COMMAND } from './nativeCommands';

const QUESTION_BOUNDARY = /(?<=[?؟])\s+|,? (?:and|also) (?=(?:what|when|where|which|who|why|how)\b)/i;
const STATEMENTS_BEFORE_QUESTION = /^.*[.!।] (?=.*[?؟]$)/s;
const COMPARISON = /^.*\b(?:compare|differences? between) (?=.+ (?:and|with|to) )|^(?=.+ (?:vs\.?|versus) )/i;
const COMPARISON_SEPARATOR = /,? (?:and|with|to|vs\.?|versus) |, /i;
const BACK_REFERENCE = /\b(it|there|that|they|them)\b/i;

/** The fake model cannot translate. It knows the English for a few everyday topics, in the app's scripts. */
const GLOSSARY: Record<string, RegExp> = {
  hampi: /हम्पी|हंपी|ஹம்பி|హంపి|ಹಂಪಿ|ഹംപി|হাম্পি|હમ્પી|ਹੰਪੀ|ହାମ୍ପି|ہمپی/,
  pongal: /पो(?:ं|ङ्)गल|பொங்கல|పొంగల్|ಪೊಂಗಲ್|പൊങ്കൽ|পো(?:ঙ্|ং)গল|પોંગલ|ਪੋਂਗਲ|ପୋଙ୍ଗଲ|پونگل/,
  diwali: /दिवा[लळ]ी|दीपावल|தீபாவளி|దీపావళి|ದೀಪಾವಳಿ|ദീപാവലി|দীপা[বৱ]ল|દિવાળી|ਦੀਵਾਲੀ|ଦୀପାବଳି|دیوالی/,
  onam: /ओणम|ஓணம்|ഓണം/,
  kerala: /केर[लळ]|கேரள|కేరళ|ಕೇರಳ|കേരള/,
  ladakh: /लद्दाख|லடாக்/,
  goa: /गोवा|கோவா/,
  sleep: /neend|नींद|सोना|झोप|निद्रा|தூக்க|தூங்க|నిద్ర|ನಿದ್|ഉറ[കങ]്|ঘুম|টোপনি|ઊંઘ|ਨੀਂਦ|ନିଦ|نیند/,
  run: /daud|दौड़|धाव|ஓட|పరుగ|రన్నింగ|ಓ[ಟಡ]|ഓട|দৌ|દોડ|ਦੌੜ|ଦୌଡ|دوڑ/,
  eat: /\bkha(?:un|na|ye)|खाऊँ|खाएँ|खाना|खावे|खाद|சாப்பிட|తినా|ತಿನ್ನ|കഴിക്ക|খাওয়|খাব|খোৱা|ખાવ|ਖਾ[ਵਣ]|ଖାଇ|کھا[ؤن]/,
  'save money': /bachat|बचत|पैसे|சேமி|పొదుపు|ಉಳಿತಾಯ|സമ്പാദ്യ|সঞ্চয়|બચત|ਬੱਚਤ|ସଞ୍ଚୟ|بچت/,
  'emergency fund': /इमरजेंसी|अडीअडचण|आपत्काल|அவசர|అత్యవసర|ತುರ್ತು|എമർജൻസി|জ[রৰ]ু[রৰ]|ઇમરજન્સી|ਐਮਰਜੈਂਸੀ|ଜରୁରୀ|ایمرجنسی/,
  chai: /चाय|चहा|தேநீர்|ചായ|چائے/,
  idli: /इडली|இட்லி|ఇడ్లీ|ಇಡ್ಲಿ/,
  stress: /तनाव|மன அழுத்த/,
  visit: /\bjaa?(?:na|un)\b|जाना|जाऊँ|घूम|செல்ல|போக/,
};

export interface Question {
  text: string;
  /** With the subject of an earlier question added, when this one names none. */
  keywords: string[];
  englishKeywords: string[];
}

export function translateKeywords(text: string): string[] {
  return Object.keys(GLOSSARY).filter((word) => GLOSSARY[word]?.test(text));
}

export function isComparison(message: string): boolean {
  return COMPARISON.test(message);
}

/** Each subject of a comparison is a question of its own. */
function splitQuestions(message: string): string[] {
  const text = message.replace(/https?:\S+/g, '').replace(NATIVE_SEARCH_COMMAND, '');
  if (isComparison(text)) return text.replace(COMPARISON, '').split(COMPARISON_SEPARATOR);

  const parts = text.split(QUESTION_BOUNDARY);
  const questions = parts.filter(
    (part, index) => index === 0 || /[?؟]$|^(what|when|where|which|who|why|how)\b/i.test(part),
  );
  return questions.map((question) => question.replace(STATEMENTS_BEFORE_QUESTION, '').trim());
}

function findSubject(texts: string[]): string[] {
  const text = texts.findLast(
    (candidate) => extractSubjectWords(candidate).length > 0 && !BACK_REFERENCE.test(candidate),
  );
  return extractSubjectWords(text ?? '');
}

/** The separate questions in `message`. `earlierMessages` supply the subject of a follow-up. */
export function parseQuestions(message: string, earlierMessages: string[]): Question[] {
  const texts = splitQuestions(message);
  return texts.map((text, index) => {
    const subjectWordCount = extractSubjectWords(text).length;
    const isFollowUp =
      subjectWordCount === 0 ||
      (subjectWordCount <= 2 && BACK_REFERENCE.test(text) && !/ \p{Lu}\p{Ll}/u.test(text));
    const subject = isFollowUp
      ? findSubject([...earlierMessages.flatMap(splitQuestions), ...texts.slice(0, index)])
      : [];
    const keywords = [
      ...new Set([...subject, ...extractKeywords(text.replace(/\bget (?:to|there)\b/i, 'reach'))]),
    ];
    const translatedKeywords = translateKeywords(keywords.join(' '));
    const latinKeywords =
      translatedKeywords.length > 0 ? keywords.filter((word) => /^[a-z]+$/.test(word)) : [];
    return { text, keywords, englishKeywords: [...latinKeywords, ...translatedKeywords] };
  });
}
