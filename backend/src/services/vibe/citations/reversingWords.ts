import type { LanguageCode } from '@saanjh/contracts/languages';
import { foldSpellingVariants } from '../sources/spellingVariants';

/** Words separated by spaces. `*` matches the rest of a word, for the languages that negate with an affix. */
type WordLists = Record<LanguageCode, string>;

// Normalization splits "isn't" into "isn" and "t".
const NEGATION_WORDS: WordLists = {
  en: 'not t no never none neither nor cannot without except nothing nobody nowhere rarely seldom hardly',
  hi: 'नहीं नही न ना मत बिना बग़ैर छोड़कर सिवाय nahi nahin bina',
  te: '*లేదు *లేవు *లేరు *లేని కాదు కావు రాదు *వద్దు *కుండా *డదు *డవు *యదు *చదు *వదు ledu kaadu',
  ta: 'இல்லை *ில்லை அல்ல *தல்ல *மல்ல *ாது *ாத *ாமல் *ாதீர்கள் வேண்டாம் *மாட்டா* illa illai',
  kn: 'ಇಲ್ಲ ಇಲ್ಲದ* *ಿಲ್ಲ *ಿಲ್ಲದ* ಅಲ್ಲ *ವಲ್ಲ *ಯಲ್ಲ *ಬಾರದು *ಬೇಡ *ಬೇಡಿ',
  ml: 'ഇല്ല *ില്ല അല്ല *മല്ല *യല്ല *തല്ല *രുത് ഇല്ലാതെ *ില്ലാതെ *ക്കാതെ *ാത്ത',
  gu: 'નથી નહીં નહિ ન નહોત* વગર વિના nathi',
  bn: 'না নয় নেই নন নি *েনি *ননি *য়নি ছাড়া বিনা',
  mr: 'नाही नाहीत नव्ह* नको नका नयेत नसत* नसल* नसे* नसून न विना',
  pa: 'ਨਹੀਂ ਨਹੀ ਨਾ ਬਿਨਾਂ ਬਿਨਾ ਬਗੈਰ',
  or: '*ନାହିଁ *ନାହାନ୍ତି ନୁହ* *ନଥିଲ* *ନଥିବ* *ନଥାଏ ନ ବିନା',
  as: 'নাই নহয় নহ নহল* নাছিল* নোহো* নোৱাৰ* নকৰ* নাথাক* নাযায় নাপা* নিদি* নালাগ* নোখোল* অবিহনে',
  sa: 'न मा नास्ति नासीत् नहि नैव विना',
  ur: 'نہیں نہ نا مت بغیر',
};

// "Closed" and "forbidden", which reverse a sentence about opening hours or rules without a negation.
const PROHIBITION_WORDS: WordLists = {
  en: 'closed shut banned prohibited forbidden',
  hi: 'बंद बन्द मना वर्जित प्रतिबंधित',
  te: 'మూసి* మూసే* నిషేధ* నిషిద్ధ*',
  ta: 'மூடப்ப* மூடியிரு* தடை தடைசெய்*',
  kn: 'ಮುಚ್ಚ* ನಿಷೇಧ* ನಿಷಿದ್ಧ*',
  ml: 'അടച്ച* അടഞ്ഞ* നിരോധി*',
  gu: 'બંધ મનાઈ પ્રતિબંધિત',
  bn: 'বন্ধ নিষেধ নিষিদ্ধ',
  mr: 'बंद मनाई निषिद्ध',
  pa: 'ਬੰਦ ਮਨਾਹੀ ਮਨ੍ਹਾ ਵਰਜਿਤ',
  or: 'ବନ୍ଦ ନିଷେଧ ନିଷିଦ୍ଧ',
  as: 'বন্ধ নিষেধ নিষিদ্ধ',
  sa: 'पिहित* निषिद्ध* वर्जित*',
  ur: 'بند منع ممنوع',
};

function createWordPattern(wordLists: WordLists): RegExp {
  const words = foldSpellingVariants(Object.values(wordLists).join(' ')).split(' ');
  // NFD splits the Tamil and Malayalam vowel sign O into E and AA, and that AA does not start a suffix.
  const alternatives = words.map((word) => word.replaceAll('*', '.*(?<![\\u0bc7\\u0d47])'));
  return new RegExp(`^(?:${alternatives.join('|')})$`);
}

/** Each pattern matches one kind of word that reverses a statement, after `normalizeForMatching`. */
export const REVERSING_WORD_PATTERNS = [NEGATION_WORDS, PROHIBITION_WORDS].map(createWordPattern);
