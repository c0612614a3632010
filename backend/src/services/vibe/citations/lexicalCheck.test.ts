import { describe, expect, it } from 'vitest';
import { createPassage } from '../sources/passages';
import { checkClaimLexically } from './lexicalCheck';

function getVerdict(claim: string, ...passageTexts: string[]): string {
  return checkClaimLexically(
    claim,
    passageTexts.map((text) => createPassage(text)),
  ).verdict;
}

describe('checkClaimLexically', () => {
  it.each([
    ['₹४०', '₹40'],
    ['₹40.00', '₹40'],
    ['₹100,000', '₹1,00,000'],
    ['9:00', '09'],
    ['4 days', 'four days'],
    ['৪টি', 'চারটি'],
  ])('treats %s as equal to %s', (claimNumber, sourceNumber) => {
    expect(
      getVerdict(`The museum ticket says ${claimNumber}`, `The museum ticket says ${sourceNumber}.`),
    ).toBe('match');
  });

  it.each(['₹65', '₹4', '₹400', '₹40.5'])('finds %s absent from a passage that says ₹40', (claimNumber) => {
    expect(getVerdict(`The ticket costs ${claimNumber}`, 'The ticket costs ₹40.')).toBe('number_absent');
  });

  it('leaves a claim undecided when its number is only in another passage', () => {
    expect(getVerdict('The ticket costs ₹65', 'The ticket costs ₹40.', 'Bus 65 stops nearby.')).toBe(
      'undecided',
    );
  });

  it('leaves a translation undecided', () => {
    expect(getVerdict('टिकट ₹40 का है', 'The ticket costs ₹40.')).toBe('undecided');
  });
});

describe('a claim that may reverse its source', () => {
  it.each([
    ['The museum is open on Monday.', 'The museum is not open on Monday.'],
    ['The museum is open on Monday.', 'The museum isn’t open on Monday.'],
    ['संग्रहालय सोमवार को खुला रहता है।', 'संग्रहालय सोमवार को खुला नहीं रहता है।'],
    ['Museum somvar ko khula rehta hai.', 'Museum somvar ko khula nahi rehta.'],
    ['మ్యూజియం ప్రతి సోమవారం తెరిచి ఉంటుంది.', 'మ్యూజియం ప్రతి సోమవారం తెరిచి ఉండదు.'],
    ['அருங்காட்சியகம் திங்கள் அன்று திறந்திருக்கும்.', 'அருங்காட்சியகம் திங்கள் அன்று திறந்திருக்காது.'],
    ['ವಸ್ತುಸಂಗ್ರಹಾಲಯ ಸೋಮವಾರ ತೆರೆದಿರುತ್ತದೆ.', 'ವಸ್ತುಸಂಗ್ರಹಾಲಯ ಸೋಮವಾರ ತೆರೆದಿರುವುದಿಲ್ಲ.'],
    ['മ്യൂസിയം തിങ്കളാഴ്ച തുറക്കും.', 'മ്യൂസിയം തിങ്കളാഴ്ച തുറക്കില്ല.'],
    ['સંગ્રહાલય સોમવારે ખુલ્લું છે.', 'સંગ્રહાલય સોમવારે ખુલ્લું નથી.'],
    ['জাদুঘর সোমবার খোলা থাকে।', 'জাদুঘর সোমবার খোলা থাকে না।'],
    ['संग्रहालय सोमवारी उघडे असते.', 'संग्रहालय सोमवारी उघडे नसते.'],
    ['ਅਜਾਇਬ ਘਰ ਸੋਮਵਾਰ ਨੂੰ ਖੁੱਲ੍ਹਦਾ ਹੈ।', 'ਅਜਾਇਬ ਘਰ ਸੋਮਵਾਰ ਨੂੰ ਨਹੀਂ ਖੁੱਲ੍ਹਦਾ।'],
    ['ସଂଗ୍ରହାଳୟ ସୋମବାର ଖୋଲା ରହେ।', 'ସଂଗ୍ରହାଳୟ ସୋମବାର ଖୋଲା ରହେ ନାହିଁ।'],
    ['সংগ্ৰহালয় সোমবাৰে খোলা থাকে।', 'সংগ্ৰহালয় সোমবাৰে খোলা নাথাকে।'],
    ['सङ्ग्रहालयः सोमवासरे उद्घाटितः अस्ति।', 'सङ्ग्रहालयः सोमवासरे उद्घाटितः नास्ति।'],
    ['عجائب گھر پیر کو کھلا رہتا ہے۔', 'عجائب گھر پیر کو کھلا نہیں رہتا۔'],
    ['The museum is open on Monday.', 'The museum is closed on Monday.'],
    ['On Mondays the museum is open.', 'The museum is closed on Monday.'],
    ['The museum is closed on Monday.', 'The museum is not closed on Monday.'],
    ['संग्रहालय सोमवार को खुला रहता है।', 'संग्रहालय सोमवार को बंद है।'],
    ['The tap water is safe to drink.', 'The tap water is unsafe to drink.'],
    ['Take the tablet before breakfast.', 'Take the tablet after breakfast.'],
    ['Take the tablet before breakfast.', 'Do not take the tablet before breakfast.'],
    ['Interest rates rose last year.', 'Interest rates went down last year.'],
  ])('leaves %j and %j undecided against each other', (sentence, oppositeSentence) => {
    expect([getVerdict(sentence, oppositeSentence), getVerdict(oppositeSentence, sentence)]).toEqual([
      'undecided',
      'undecided',
    ]);
  });

  it.each([
    ['The entry ticket costs ₹65.', 'The entry ticket costs ₹40. Bus 65 stops nearby.'],
    ['Photography is allowed.', 'Photography is not allowed anywhere inside the temple.'],
    ['The museum is not open on Monday.', 'The museum is open on Monday but not on Tuesday.'],
    ['The museum is open on Monday.', 'The museum is open from Tuesday to Sunday. It is closed on Monday.'],
    ['The museum is open on Monday.', 'The museum is open daily and is closed on Monday.'],
    ['The museum is open on Monday.', 'The museum is open on all days except Monday.'],
    ['Yes, the city museum stays open every Monday.', 'The city museum is not open on Monday.'],
    ['Indians need a visa for Nepal.', 'Indian citizens do not need a visa to enter Nepal.'],
    ['The museum is open on Mondays.', 'The museum remains closed on Mondays and public holidays.'],
  ])('leaves %j undecided against %j', (claim, passageText) => {
    expect(getVerdict(claim, passageText)).toBe('undecided');
  });

  it.each([
    ['The museum is not open on Monday.', 'Please note that the museum is not open on Monday.'],
    ['The museum is open on Monday.', 'The museum is open on Monday, but cameras are not allowed.'],
    ['The museum is open on Monday.', 'The museum is open on Monday. It is closed on Tuesday.'],
  ])('matches %j with %j', (claim, passageText) => {
    expect(getVerdict(claim, passageText)).toBe('match');
  });
});
