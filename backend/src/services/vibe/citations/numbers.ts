import { convertDigitsToAscii } from '@saanjh/contracts/digits';
import type { LanguageCode } from '@saanjh/contracts/languages';
import { getNormalizedWords, type Passage } from '../sources/passages';

/** Two to ten. The word for one is left out, because most of these languages also use it as an article. */
const NUMBER_WORDS: Record<LanguageCode, string> = {
  en: 'two three four five six seven eight nine ten',
  hi: 'दो तीन चार पाँच छह सात आठ नौ दस',
  te: 'రెండు మూడు నాలుగు ఐదు ఆరు ఏడు ఎనిమిది తొమ్మిది పది',
  ta: 'இரண்டு மூன்று நான்கு ஐந்து ஆறு ஏழு எட்டு ஒன்பது பத்து',
  kn: 'ಎರಡು ಮೂರು ನಾಲ್ಕು ಐದು ಆರು ಏಳು ಎಂಟು ಒಂಬತ್ತು ಹತ್ತು',
  ml: 'രണ്ട് മൂന്ന് നാല് അഞ്ച് ആറ് ഏഴ് എട്ട് ഒമ്പത് പത്ത്',
  gu: 'બે ત્રણ ચાર પાંચ છ સાત આઠ નવ દસ',
  bn: 'দুই তিন চার পাঁচ ছয় সাত আট নয় দশ',
  mr: 'दोन तीन चार पाच सहा सात आठ नऊ दहा',
  pa: 'ਦੋ ਤਿੰਨ ਚਾਰ ਪੰਜ ਛੇ ਸੱਤ ਅੱਠ ਨੌਂ ਦਸ',
  or: 'ଦୁଇ ତିନି ଚାରି ପାଞ୍ଚ ଛଅ ସାତ ଆଠ ନଅ ଦଶ',
  as: 'দুই তিনি চাৰি পাঁচ ছয় সাত আঠ ন দহ',
  sa: 'द्वे त्रीणि चत्वारि पञ्च षट् सप्त अष्ट नव दश',
  ur: 'دو تین چار پانچ چھ سات آٹھ نو دس',
};
const FIRST_SPELLED_NUMBER = 2;
const WORD_LISTS = Object.values(NUMBER_WORDS).map(getNormalizedWords);
// Bengali, Assamese and Odia join a classifier to a number that counts things.
const NUMBER_SUFFIXES = ['', 'টা', 'টি', 'ଟା', 'ଟି'];

/** Reads `1,00,000` as `100000`, `४०` and `40.00` as `40`, and `09:00` as `9`. */
export function extractNumbers(text: string): number[] {
  const plainText = convertDigitsToAscii(text)
    .replace(/(?<=\d),(?=(?:\d\d,)*\d{3}(?!\d))/g, '')
    .replace(/(?<=\d):00(?!\d)/g, '');
  return (plainText.match(/\d+(?:\.\d+)?/g) ?? []).map(Number);
}

function containsNumberWord({ normalizedText }: Passage, number: number): boolean {
  const words = WORD_LISTS.flatMap((wordList) => wordList[number - FIRST_SPELLED_NUMBER] ?? []);
  return words.some((word) =>
    NUMBER_SUFFIXES.some((suffix) => normalizedText.includes(` ${word}${suffix} `)),
  );
}

/** A passage that says "four days" contains the 4 of "4 days". */
export function containsNumbers(passage: Passage, numbers: number[]): boolean {
  const passageNumbers = extractNumbers(`${passage.title} ${passage.heading} ${passage.text}`);
  return numbers.every((number) => passageNumbers.includes(number) || containsNumberWord(passage, number));
}
