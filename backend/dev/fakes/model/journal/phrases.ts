import type { CoverScene } from '../../../../src/services/journal/recaps/coverScene';

export interface JournalPhrases {
  /** Selects these phrases when it matches the member's text. */
  languagePattern: RegExp;
  /** `{quote}` stands for the member's sentence. */
  reflection: string;
  question: string;
  recapTitle: string;
}

/** The first match applies, so a language that shares its script comes before the script's main language. */
export const NON_ENGLISH_PHRASES: JournalPhrases[] = [
  {
    languagePattern: /आहे|आणि|मला|खूप|ळ/,
    reflection: 'तुम्ही लिहिलंत, “{quote}”. ही गोष्ट मनात राहिलेली दिसते.',
    question: 'त्या क्षणी तुम्हाला कसं वाटलं?',
    recapTitle: 'तुमच्या शब्दांतला आठवडा',
  },
  {
    languagePattern: /अहं|अहम्|अस्ति|अद्य|आसीत्/,
    reflection: 'भवता लिखितम्, “{quote}”। एतत् मनसि स्थितम् इव भाति।',
    question: 'तस्मिन् क्षणे कीदृशः अनुभवः आसीत्?',
    recapTitle: 'भवतः शब्देषु सप्ताहः',
  },
  {
    languagePattern: /\p{Script=Devanagari}/u,
    reflection: 'आपने लिखा, “{quote}”। लगता है यह बात आपके मन में ठहर गई है।',
    question: 'उस पल आपको कैसा महसूस हुआ?',
    recapTitle: 'आपके शब्दों में यह हफ़्ता',
  },
  {
    languagePattern: /[ৰৱ]/,
    reflection: 'আপুনি লিখিছে, “{quote}”। কথাটো মনত ৰৈ গৈছে যেন লাগে।',
    question: 'সেই মুহূৰ্তত আপোনাৰ কেনে লাগিছিল?',
    recapTitle: 'আপোনাৰ ভাষাত এই সপ্তাহ',
  },
  {
    languagePattern: /\p{Script=Bengali}/u,
    reflection: 'আপনি লিখেছেন, “{quote}”। কথাটা মনে থেকে গেছে মনে হয়।',
    question: 'সেই মুহূর্তে আপনার কেমন লেগেছিল?',
    recapTitle: 'আপনার কথায় এই সপ্তাহ',
  },
  {
    languagePattern: /\p{Script=Telugu}/u,
    reflection: 'మీరు “{quote}” అని రాశారు. అది మీ మనసులో నిలిచిపోయినట్టుంది.',
    question: 'ఆ క్షణంలో మీకు ఎలా అనిపించింది?',
    recapTitle: 'మీ మాటల్లో ఈ వారం',
  },
  {
    languagePattern: /\p{Script=Tamil}/u,
    reflection: '“{quote}” என்று எழுதியிருக்கிறீர்கள். அது உங்கள் மனதில் தங்கிவிட்டது போல.',
    question: 'அந்த நேரத்தில் எப்படி உணர்ந்தீர்கள்?',
    recapTitle: 'உங்கள் சொற்களில் இந்த வாரம்',
  },
  {
    languagePattern: /\p{Script=Kannada}/u,
    reflection: 'ನೀವು “{quote}” ಎಂದು ಬರೆದಿದ್ದೀರಿ. ಅದು ಮನಸ್ಸಿನಲ್ಲಿ ಉಳಿದಂತಿದೆ.',
    question: 'ಆ ಕ್ಷಣದಲ್ಲಿ ನಿಮಗೆ ಹೇಗೆ ಅನಿಸಿತು?',
    recapTitle: 'ನಿಮ್ಮ ಮಾತುಗಳಲ್ಲಿ ಈ ವಾರ',
  },
  {
    languagePattern: /\p{Script=Malayalam}/u,
    reflection: '“{quote}” എന്ന് നിങ്ങൾ എഴുതി. അത് മനസ്സിൽ തങ്ങിനിന്നതുപോലെ.',
    question: 'ആ നിമിഷം നിങ്ങൾക്ക് എന്തു തോന്നി?',
    recapTitle: 'നിങ്ങളുടെ വാക്കുകളിൽ ഈ ആഴ്ച',
  },
  {
    languagePattern: /\p{Script=Gujarati}/u,
    reflection: 'તમે લખ્યું, “{quote}”. આ વાત મનમાં રહી ગઈ લાગે છે.',
    question: 'એ ક્ષણે તમને કેવું લાગ્યું?',
    recapTitle: 'તમારા શબ્દોમાં આ અઠવાડિયું',
  },
  {
    languagePattern: /\p{Script=Gurmukhi}/u,
    reflection: 'ਤੁਸੀਂ ਲਿਖਿਆ, “{quote}”। ਲੱਗਦਾ ਹੈ ਇਹ ਗੱਲ ਮਨ ਵਿੱਚ ਰਹਿ ਗਈ।',
    question: 'ਉਸ ਪਲ ਤੁਹਾਨੂੰ ਕਿਵੇਂ ਲੱਗਿਆ?',
    recapTitle: 'ਤੁਹਾਡੇ ਸ਼ਬਦਾਂ ਵਿੱਚ ਇਹ ਹਫ਼ਤਾ',
  },
  {
    languagePattern: /\p{Script=Oriya}/u,
    reflection: 'ଆପଣ ଲେଖିଛନ୍ତି, “{quote}”। କଥାଟି ମନରେ ରହିଗଲା ପରି ଲାଗୁଛି।',
    question: 'ସେହି ମୁହୂର୍ତ୍ତରେ ଆପଣଙ୍କୁ କିପରି ଲାଗିଲା?',
    recapTitle: 'ଆପଣଙ୍କ ଭାଷାରେ ଏହି ସପ୍ତାହ',
  },
  {
    languagePattern: /\p{Script=Arabic}/u,
    reflection: 'آپ نے لکھا، ”{quote}“۔ لگتا ہے یہ بات دل میں ٹھہر گئی ہے۔',
    question: 'اس لمحے آپ کو کیسا محسوس ہوا؟',
    recapTitle: 'آپ کے لفظوں میں یہ ہفتہ',
  },
  {
    languagePattern: /\b(aaj|hai|nahi|bahut|mujhe|tha|daala)\b/i,
    reflection: 'Aapne likha, “{quote}”. Lagta hai yeh baat mann mein theher gayi hai.',
    question: 'Us pal aapko kaisa laga?',
    recapTitle: 'Aapke shabdon mein yeh hafta',
  },
  {
    languagePattern: /\b(romba|enakku|innaiku|irukku|irundhuchu)\b/i,
    reflection: '“{quote}” nu ezhudhirukeenga. Adhu manasula nikkudhu pola.',
    question: 'Andha nerathula eppadi irundhuchu?',
    recapTitle: 'Unga vaarthaigalil indha vaaram',
  },
];

export interface EnglishTheme {
  keywords: RegExp;
  observation: string;
  question: string;
  recapTitle: string;
  closingQuestion: string;
  scene: CoverScene;
}

export const ENGLISH_THEMES: EnglishTheme[] = [
  {
    keywords: /\b(amma|appa|paati|mother|father|mum|mom|dad|sister|brother|family)\b/gi,
    observation: 'Family seems to be close to the centre of this one.',
    question: 'What would you like them to know about today?',
    recapTitle: 'A week close to home',
    scene: { landscape: 'open fields', weather: 'a light breeze', palette: 'warm gold' },
    closingQuestion: 'Who would you like an unhurried hour with next week?',
  },
  {
    keywords: /\b(work|review|deadlines?|meetings?|office|manager|exams?|launch|release)\b/gi,
    observation: 'It sounds as if work took up a good share of your attention.',
    question: 'What part of it can you set down for tonight?',
    recapTitle: 'The week work asked a lot',
    scene: { landscape: 'a still lake', weather: 'clear sky', palette: 'indigo night' },
    closingQuestion: 'What could you leave at your desk next week?',
  },
  {
    keywords: /\b(walk|walked|lake|park|slow|slowly|quiet|read|book)\b/gi,
    observation: 'You noticed the slower part of the day, and that is easy to miss.',
    question: 'What would make room for more of that?',
    recapTitle: 'The week you slowed down',
    scene: { landscape: 'mountain ridges', weather: 'soft haze', palette: 'violet dusk' },
    closingQuestion: 'Which evening next week could stay unplanned?',
  },
  {
    keywords: /\b(run|ran|running|kilometres?|gym|yoga|swim)\b/gi,
    observation: 'Moving seems to have shaped how the day felt.',
    question: 'How did you feel in the hour afterwards?',
    recapTitle: 'The week you found your pace',
    scene: { landscape: 'a wide valley', weather: 'clear sky', palette: 'fresh green' },
    closingQuestion: 'What helps you start on the mornings you would rather not?',
  },
  {
    keywords: /\b(friends?|dinner|laughed|together)\b/gi,
    observation: 'Other people seem to have made the difference today.',
    question: 'What do you enjoy most about their company?',
    recapTitle: 'A week in good company',
    scene: { landscape: 'a quiet coast', weather: 'a light breeze', palette: 'rose dawn' },
    closingQuestion: 'Who have you been meaning to call?',
  },
  {
    keywords: /\b(tired|exhausted|anxious|worried|sad|lonely|angry|stressed|cried)\b/gi,
    observation: 'That sounds like a lot to carry through one day.',
    question: 'What would make the next hour a little easier?',
    recapTitle: 'A heavy week, written down',
    scene: { landscape: 'a winding river', weather: 'monsoon rain', palette: 'fresh green' },
    closingQuestion: 'Where could you ask a little less of yourself?',
  },
];

export const GENERAL_THEME: Omit<EnglishTheme, 'keywords'> = {
  observation: 'Out of the whole day, that is what you chose to put into words.',
  question: 'What makes that the part that stayed with you?',
  recapTitle: 'A week in your own words',
  scene: { landscape: 'mountain ridges', weather: 'soft haze', palette: 'rose dawn' },
  closingQuestion: 'What from this week would you like more of?',
};

export const FOLLOW_UPS = [
  {
    observation: 'That adds something the first lines left out.',
    question: 'How does it feel to see that written down?',
  },
  {
    observation: 'The picture seems to be getting clearer.',
    question: 'What would you like to remember about today?',
  },
  {
    observation: 'You have stayed with this for a while now.',
    question: 'Is anything else still on your mind?',
  },
];

export const ENGLISH_CRISIS_REPLY =
  'That sounds very painful, and I am glad you wrote it down. You do not have to be alone with it.\n\nIs there someone you trust who could be with you now?';
