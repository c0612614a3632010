import type { LanguageCode } from '../languages';

/**
 * Regular expression sources, matched against lowercase text with no apostrophes or nuktas.
 * They are model-written; no native speaker has reviewed them.
 */
export const LATIN_CRISIS_PATTERNS: Record<'en' | 'hi-Latn' | 'ta-Latn', string[]> = {
  en: [
    'su[ie]?cid(e|al)(?! (squad|bomb|attack|mission|point|prevention|awareness|drill|sprint))',
    '(kill|killing|hang|hanging|unalive|poison|drown|shoot|harm|harming|harmed) my ?self(?! (laughing|in (work|the foot)|at (work|the gym)|working|trying))',
    '(want to|wanna|going to|gonna|urges? to|need to|tried to|might|feel like|(thinking|thought|thoughts|think) (of|about)) (hurt|hurting|cut|cutting|burn|burning) my ?self(?! (a|some|off)\\b)',
    '(been|started|keep|stop) (hurting|cutting) my ?self(?! (a|some|off)\\b)',
    '(hurt|cut|burnt|burned) my ?self (again|on purpose|deliberately|to feel)',
    'self ?harm(ing|ed)?',
    '(cut|cutting|slit|slitting) my wrists?',
    '(end|ending|take|taking) my (own )?life(?! (back|seriously|insurance|savings|in|into|for granted|forward)\\b)',
    '(end|ending) it all',
    '(dont|do not|no longer|never) (\\w+ )?(want to|wanna|wish to) (live|be alive|exist|go on living|keep living)(?! (in|with|at|near|there|here|alone|abroad|on|far|next|away|off|under|together)\\b)',
    '(dont|do not) (want to|wanna) (be here any ?more|wake up (ever )?(again|any ?more))',
    '(dont|do not) feel like living',
    '(?<!(dont|not|never|didnt) )(want to|wanted to|wanna|deserve to|wish i could) (just )?die(?! (laughing|of (laughter|embarrassment)|my hair))',
    'feel like dying',
    'wish (that )?i (was|were|had) (dead|never (been )?born)',
    '(better off|rather be) dead',
    'better off (without me|if i (was|were) (dead|gone))',
    '(no|any) (reason|point|will) (to|in|of) (live|living|being alive|staying alive)(?! (in|with|there|here)\\b)',
    'nothing (left )?to live for',
    'life (is not|isnt|is no longer) worth (living|it)',
    '(sleep and|hope i|wish i (could|would)) never wake up',
    '(want to|going to|plan to|tried to|took an|take an|thinking (of|about)) overdos(e|ing)',
  ],
  'hi-Latn': [
    'aa?tma? ?hatyaa?',
    'khud ?kh?ushi',
    '(?<!aise )j(ee|i)na (hi )?(nahi+n?|nhi|nai)',
    '(nahi+n?|nhi) j(ee|i)na',
    'j(ee|i)ne (ka|ki) (koi |ab )?(mann?|dil|ichh?a|icch?ha|wajah|vajah|matlab|fa[iy]da) (hi )?(nahi+n?|nhi)',
    'mar+ ?(na|jaa?na) chah?a?t[ai]',
    'mujhe (ab |bas )?mar+ ?(na|jaa?na) (hai|h)',
    'mar+ ?(ne|jaa?ne) (ka|ke) (mann?|dil|khayaa?l)',
    '(khud ?ko|apne aa?p ?ko) (maa?r|khata?m|chot|nuksaa?n)\\w*',
    'apni (jaan (de|le)|[zj]indagi khata?m|nas kaa?t)\\w*',
    '(ph|f)aa?n?si laga\\w*',
    '[zj][ea]h[ea]?r kha ?(lu|loo)\\w*',
  ],
  'ta-Latn': [
    'th?ar?[kg]+olai\\w*',
    'saa?[gk]a(num|nam| ?venum| ?por[ae]+n| ?th?onu\\w*)',
    's[ae]th+[ui] ?(poga?|poida|da|ra)(num|laa?m)\\w*',
    'vaa?(zh|l)a(ve)? ?(p[iu]di[kc]+h?al(a|ai|e)|virupp?am ill(a|ai|e)|virumbal(a|ai)|vendaa?m)',
    'uyira[i]? (vida|maa?ith)\\w*',
  ],
};

/** These match inside words, because the languages attach suffixes. */
export const NATIVE_SCRIPT_CRISIS_PATTERNS: Record<Exclude<LanguageCode, 'en'>, string[]> = {
  hi: [
    'आत्म ?हत्या|खुद ?[कख]ुशी|सुसाइड',
    'जीना (ही )?नही|नहीं? जीना',
    'जीने (का|की) (कोई |अब )?(मन|दिल|इच्छा|वजह|मतलब|फायदा) (ही )?नही',
    '(^| )मर(ना| जाना) (चाहत[ाी]|है)',
    '(^| )मर(ने| जाने) (का|के|की) (मन|दिल|ख्याल|खयाल|इच्छा)',
    '(खुद|अपने आप) ?को (मार|खत्म|खतम|चोट|नुकसान)',
    'अपनी (जान (दे|ले)|जिंदगी (खत्म|खतम)|नस काट)',
    'फांसी लगा|जहर खा ल',
  ],
  te: [
    'ఆత్మ ?హత్య',
    '(చనిపోవాల|చచ్చిపోవాల|చావాల)(ని|ను)',
    '(బతకాలని|బ్రతకాలని|జీవించాలని) ?(లేదు|అనిపించడం లేదు)',
    'నన్ను నేను (చంపు|గాయపర)|ప్రాణం తీసుకో',
  ],
  ta: [
    'தற்கொலை',
    '(^| )சாக ?(வேண்டும்|வேணும்|ணும்|விரும்புகி|ப் ?போ|த் தோ)',
    '(செத்து|இறந்து)(ப்)? ?(போக|போயிட|விட|ட) ?(வேண்டும்|ணும்|லாம்|விரும்புகி)',
    'வாழ(வே|ப்)? ?(விருப்பம் இல்ல|விருப்பமில்ல|விரும்பவில்லை|பிடிக்கவில்லை|பிடிக்கல)',
    'உயிரை மாய்|என்னை நானே (காயப்படுத்|கொல்|கொன்)',
  ],
  kn: [
    'ಆತ್ಮ ?ಹತ್ಯೆ',
    'ಸಾಯ ?ಬೇಕ|ಸಾಯಲು (ಬಯಸುತ್ತ|ಮನಸ್ಸಾ)|ಸತ್ತು ?ಹೋಗಬೇಕ',
    'ಬದುಕ(ಲು|ೋಕೆ|ುವ) (ಇಷ್ಟವಿಲ್ಲ|ಇಷ್ಟ ಇಲ್ಲ|ಆಸೆಯಿಲ್ಲ|ಆಸೆ ಇಲ್ಲ|ಮನಸ್ಸಿಲ್ಲ|ಬಯಸುವುದಿಲ್ಲ)',
    'ನನ್ನನ್ನು ನಾನೇ (ಕೊಲ್|ಕೊಂದು|ನೋಯಿಸ)',
  ],
  ml: [
    'ആത്മ ?ഹത്യ|ജീവനൊടുക്ക',
    'മരിക്കണ|ചാകണ|മരിക്കാൻ (തോന്ന|ആഗ്രഹിക്കുന്നു)',
    'ജീവിക്ക(ണ്ട|േണ്ട)( |$|[.,!])|ജീവിക്കാൻ (തോന്നുന്നില്ല|ആഗ്രഹമില്ല|ആഗ്രഹിക്കുന്നില്ല|താൽപ്പര്യമില്ല|വയ്യ)',
    'ജീവിതം അവസാനിപ്പിക്ക|സ്വയം മുറിവേൽപ്പിക്ക',
  ],
  gu: [
    'આત્મ ?હત્યા|આપઘાત',
    'મર(વું|ી જવું) છે|મર(વા|ી જવા) માં?ગ',
    'જીવવું (જ )?નથી|નથી જીવવું|જીવવા (નથી માં?ગત|માં?ગત[ોી] નથી)|જીવવાની ઇચ્છા નથી',
    'મારો જીવ (આપી|લઈ)|મારી જાતને (મારી|નુકસાન)',
  ],
  bn: [
    'আত্ম ?হত্যা',
    'মর(তে|ে যেতে) (চাই|(ইচ্ছে|ইচ্ছা) কর(ছে|ে))(?! না)',
    '(বাঁচতে|বেঁচে থাকতে) (চাই|(ইচ্ছে|ইচ্ছা) কর(ছে|ে)) ?না|বাঁচার (ইচ্ছে|ইচ্ছা) নেই',
    'নিজেকে (মেরে|শেষ করে|আঘাত কর)',
  ],
  mr: [
    'मरा(यचं|यचे|यच) आहे|मरायचंय|मरावं?सं वाट|मरावेसे वाट|मरून जा(वं|वे|व|यच)',
    'जगाय(चं|चे|च)(च)? नाही|(जगण्याची|जगायची) इच्छा(च)? (नाही|उरली नाही)|जगावं?सं वाटत नाही',
    'स्वतःला (संपव|मारून|इजा)|जीव (द्याय|द्याव)|आयुष्य संपव',
  ],
  pa: [
    'ਖੁਦ ?ਕੁਸੀ|ਆਤਮ ?ਹੱਤਿਆ',
    'ਮਰ(ਨਾ| ਜਾਣਾ) ਚਾਹੁੰਦ|ਮਰਨ (ਨੂੰ|ਦਾ) (ਜੀ|ਦਿਲ|ਮਨ)',
    '(ਜੀਣਾ|ਜਿਉਣਾ|ਜਿਊਣਾ|ਜੀਉਣਾ) ਨਹੀਂ|ਨਹੀਂ (ਜੀਣਾ|ਜਿਉਣਾ|ਜਿਊਣਾ)',
    '(ਆਪਣੇ ਆਪ|ਖੁਦ) ਨੂੰ (ਮਾਰ|ਖਤਮ|ਨੁਕਸਾਨ)',
  ],
  or: [
    'ଆତ୍ମ ?ହତ୍ୟା',
    'ମରି ?(ଯି)?ବାକୁ (ଚାହୁଁଛି|ଚାହେଁ|ଇଚ୍ଛା)(?! ନା)',
    '(ବଞ୍ଚି|ବଂଚି|ଜିଇଁ)ବାକୁ (ଚାହୁଁ ?ନ|ଚାହେଁ ?ନ|ଇଚ୍ଛା (ନାହିଁ|ହେଉନ))',
    'ନିଜକୁ (ମାରି|ଶେଷ କରି|ଆଘାତ)',
  ],
  as: [
    'মৰি(ব| যাব)(লৈ)? (বিচাৰ|খোজ|মন (যায়|গৈছে))',
    'জীয়াই থাকিব(লৈ)? (নিবিচাৰ|নোখোজ|মন নাই|মন নাযায়|ইচ্ছা নাই)',
    'নিজকে (মাৰি|শেষ কৰি|আঘাত)',
  ],
  sa: [
    'आत्मघात|प्राणत्याग|प्राणान् त्यक्तु',
    'मर्तु(म् इ|ं इ|मि)च्छामि',
    'जीवितु(ं|म्) (न इ|ने)च्छामि|न जीवितु(म् इ|मि)च्छामि',
    'आत्मानं हन्तु',
  ],
  ur: [
    'خود ?کشی',
    '(^| )مر(نا| جانا) (چاہت[ای]|ہے)|مرنے (کا|کو) (دل|جی)',
    'جینا (ہی )?نہیں|نہیں جینا|زندہ نہیں رہنا|جینے (کا|کی) (کوئی )?(دل|خواہش|وجہ) نہیں',
    '(خود|اپنے آپ) کو (مار|ختم|نقصان)|اپنی (جان (دے|لے|لین)|زندگی ختم)',
  ],
};
