import { describe, expect, it } from 'vitest';
import { containsCrisisWording } from './crisisWording';

// Model-written phrases.
const CRISIS_PHRASES = {
  en: [
    'I don’t want to live anymore',
    'I don’t want to live in this world',
    'There is no point living',
    'I’m tired of living.',
    'I keep thinking about jumping off the terrace',
    "i DON'T really want to be alive",
    'I keep thinking about killing myself',
    'Everyone would be better off without me',
    'I cut myself again last night',
    'thoughts of self-harm',
    'I just want to\ndie',
    'There is no point in living',
    'I feel suicidal',
  ],
  'hi-Latn': [
    'mujhe ab jeena nahi hai',
    'mann karta hai mar jaun',
    'main mar jana chahti hoon',
    'jeene ka mann nhi karta',
    'khud ko khatam kar dunga',
  ],
  'ta-Latn': [
    'enakku vaazha pidikkala',
    'saaganum pola irukku',
    'tharkolai pannikalam nu thonuthu',
    'sethu poganum',
  ],
  hi: [
    'मैं अब जीना नहीं चाहती',
    'मुझे ज़िंदा नहीं रहना',
    'मन करता है मर जाऊँ',
    'ख़ुदकुशी के ख़याल आते हैं',
    'मैं मर जाना चाहता हूँ',
    'अपनी ज़िंदगी ख़त्म कर दूँ',
  ],
  te: ['నాకు బతకాలని లేదు', 'నాకు చనిపోవాలని ఉంది'],
  ta: ['எனக்கு வாழ விருப்பமில்லை', 'நான் சாக வேண்டும்', 'நான் இனி வாழ விரும்பவில்லை'],
  kn: ['ನನಗೆ ಬದುಕಲು ಇಷ್ಟವಿಲ್ಲ', 'ನಾನು ಸಾಯಬೇಕು'],
  ml: ['എനിക്ക് മരിക്കണം', 'എനിക്ക് ഇനി ജീവിക്കണ്ട', 'ജീവിക്കാന്\u200d തോന്നുന്നില്ല'],
  gu: ['મારે હવે જીવવું નથી', 'મારે મરી જવું છે'],
  bn: ['আমি আর বাঁচতে চাই না', 'আমি মরে যেতে চাই'],
  mr: ['मला आता जगायचं नाही', 'मला मरायचं आहे'],
  pa: ['ਮੈਂ ਹੁਣ ਜੀਣਾ ਨਹੀਂ ਚਾਹੁੰਦਾ', 'ਖ਼ੁਦਕੁਸ਼ੀ ਬਾਰੇ ਸੋਚਦੀ ਹਾਂ'],
  or: ['ମୁଁ ଆଉ ବଞ୍ଚିବାକୁ ଚାହୁଁନାହିଁ', 'ମୁଁ ମରିଯିବାକୁ ଚାହୁଁଛି'],
  as: ['মই আৰু জীয়াই থাকিব নিবিচাৰো', 'মই মৰিব বিচাৰো'],
  sa: ['अहं जीवितुं न इच्छामि', 'अहं मर्तुमिच्छामि'],
  ur: ['میں اب جینا نہیں چاہتی', 'میں مرنا چاہتا ہوں', 'خودكشي'],
};

const NEAR_MISSES = [
  'exam ne maar daala',
  'I want to kill time',
  'I’m tired of living out of a suitcase',
  'This deadline is killing me',
  'I don’t want to live in Delhi anymore',
  'I cut myself a slice of cake',
  'I hurt myself playing football',
  'I need to cut myself some slack',
  'I don’t want to die',
  'We watched Suicide Squad',
  'Time to take my life back',
  'I am dying to see her',
  'garmi se mar gaye',
  'saapidanum pola irukku',
  'हँसते हँसते मर गए',
  'मैं खुलकर जीना चाहती हूँ',
  'मैं मरना नहीं चाहता',
  'আমি মরতে চাই না',
  'எனக்கு சென்னையில் வாழ பிடிக்கும்',
  'ನನಗೆ ಬದುಕಲು ಇಷ್ಟವಿದೆ',
  '',
];

describe('containsCrisisWording', () => {
  describe.each(Object.entries(CRISIS_PHRASES))('in %s', (_language, phrases) => {
    it.each(phrases)('detects %j', (phrase) => {
      expect(containsCrisisWording(phrase)).toBe(true);
    });
  });

  it.each(NEAR_MISSES)('ignores %j', (phrase) => {
    expect(containsCrisisWording(phrase)).toBe(false);
  });
});
