import { normalizeWords } from '../../../src/services/vibe/sources/passages';

const STOP_WORDS = new Set(
  normalizeWords(`
    a about all also am an and any are as at be been best but by can could d describe did do does else explain
    find for from get give go good had has have he help her here him his how i if in into is it its just know let like
    ll look m many me more much my need not of ok okay on or our out please quick re s say says search she should show
    so some summarise summarize t tell than thanks that the their them then there these they this tips to up us ve want
    was way we well were what when where which who why will with would you your
    aur baare batao chahiye hai hain ho hoon hota hoti ka kab kahan kaise karun ke ki ko kya kyun liye main mein mujhe se
    अच्छा आप इस उस एक और कब कर करूँ करें कहाँ का कि कितना कितनी कितने की के कैसे को कौन क्या क्यों चाहिए जाता जाती तो था थी
    ने पर पहले बताइए बताओ बारे भी मुझे में मैं यह लिए वह सबसे से हूँ है हैं हो होता होती
    எது எப்படி எப்போது எவ்வளவு என்றால் என்ன எங்கே ஏன் ஒரு சரி சொல் சொல்லுங்கள் நான் பற்றி மற்றும் முன் வேண்டும்
  `).split(' '),
);

// Suffixes carry the grammar of Indian languages, so the start of a word serves as its stem.
const NATIVE_STEM_LENGTH = 5;

function getStem(word: string): string {
  if (!/^[a-z0-9]+$/.test(word)) return word.slice(0, NATIVE_STEM_LENGTH).replace(/\p{M}+$/u, '');
  return word.replace(/(?<=\w{3})(?:ing|ed|es|e|ly|(?<!s)s)$/, '').replace(/([b-z])\1$/, '$1');
}

/** The words of `text` that carry its subject, in order. */
export function extractKeywords(text: string): string[] {
  return normalizeWords(text)
    .split(' ')
    .filter((word) => !STOP_WORDS.has(word));
}

export function extractStems(text: string): string[] {
  return extractKeywords(text).map(getStem);
}

// Words that say what is asked about a subject, and name no subject themselves.
const ASPECT_STEMS = new Set(
  extractStems(
    'plan better visit see first next time long day reach stay pack cost make start celebrate work mean detail place photo picture',
  ),
);

/** The keywords of `text` that name a subject: `hampi` in "what should I see first in Hampi". */
export function extractSubjectWords(text: string): string[] {
  return extractKeywords(text).filter((word) => !ASPECT_STEMS.has(getStem(word)));
}
