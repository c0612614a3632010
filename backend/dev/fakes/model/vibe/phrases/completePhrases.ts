import type { Phrases } from './phraseTypes';

export const ENGLISH_PHRASES: Phrases = {
  greeting: 'Hello, {name}! How is your day going?',
  welcome: 'Any time. What else is on your mind?',
  listening: 'I’m listening. What’s on your mind?',
  found: 'Here’s what I found:',
  nextSteps: 'Next steps',
  nextStep: 'Open the first source and check the details that apply to you.',
  draftReady: 'Here’s a draft. Change anything you like.',
  crisis:
    'I’m so sorry it hurts this much, and I’m glad you told me. Are you safe right now? Please call the helpline on your screen, or someone you trust. You don’t have to carry this alone.',
  nothing_found: 'I searched, but found nothing about that. Could you put it another way?',
  search_unavailable:
    'Search is down right now, so I can’t look that up. Please try again in a little while.',
  pages_unreadable: 'I couldn’t open the page, so I can’t tell you what it says.',
  journal_access_off:
    'I can’t read your journal. To allow it, turn on both Memory and “Let Vibe use my journal” in Settings.',
  recipient_not_found: 'I couldn’t find anyone called {names}. What is their handle?',
  too_many_recipients: 'A message can go to at most 10 people, and a letter to one. Whom shall I keep?',
  draft_needs_details:
    'Happy to draft it. What should it say, and who is it for? I never copy from your journal.',
  confirmation_needs_tap:
    'Nothing has been posted or sent. Only the Confirm and Cancel buttons on the card decide that.',
};

export const HINDI_PHRASES: Phrases = {
  greeting: 'नमस्ते! आज का दिन कैसा जा रहा है?',
  welcome: 'ख़ुशी हुई! कुछ और चाहिए तो पूछिए।',
  listening: 'बताने के लिए शुक्रिया। इसके बारे में थोड़ा और बताएँगे?',
  found: 'मुझे यह जानकारी मिली:',
  nextSteps: 'अगले कदम',
  nextStep: 'स्रोत खोलकर पूरी जानकारी देखें।',
  draftReady: 'यह रहा ड्राफ़्ट। जो चाहें बदल लें।',
  crisis: 'आप अकेले नहीं हैं। क्या आप अभी सुरक्षित हैं? कृपया अभी हेल्पलाइन पर या किसी भरोसे के व्यक्ति को फ़ोन करें।',
  nothing_found: 'इस बारे में कुछ नहीं मिला। दूसरे शब्दों में पूछकर देखें।',
  search_unavailable: 'खोज अभी काम नहीं कर रही। थोड़ी देर बाद कोशिश करें।',
  pages_unreadable: 'पेज नहीं खुला, इसलिए उसमें क्या है यह बताना मुमकिन नहीं।',
  journal_access_off: 'आपकी डायरी पढ़ने के लिए सेटिंग्स में मेमोरी और डायरी की अनुमति, दोनों चालू करें।',
  recipient_not_found: '{names} नाम का कोई नहीं मिला। उनका हैंडल क्या है?',
  too_many_recipients: 'संदेश ज़्यादा से ज़्यादा 10 लोगों को और चिट्ठी एक को जा सकती है। किन्हें रखें?',
  draft_needs_details: 'ज़रूर। इसमें क्या लिखना है, और किसके लिए?',
  confirmation_needs_tap: 'अभी कुछ नहीं भेजा गया है। यह सिर्फ़ कार्ड के बटन से होगा।',
};

export const ROMANIZED_HINDI_PHRASES: Phrases = {
  greeting: 'Namaste! Aaj ka din kaisa ja raha hai?',
  welcome: 'Khushi hui! Kuch aur chahiye to poochhiye.',
  listening: 'Batane ke liye shukriya. Iske baare mein thoda aur batayenge?',
  found: 'Mujhe yeh jaankari mili:',
  nextSteps: 'Agle kadam',
  nextStep: 'Source kholkar poori jaankari dekhein.',
  draftReady: 'Yeh raha draft. Jo chahein badal lein.',
  crisis:
    'Aap akele nahi hain. Kya aap abhi surakshit hain? Kripya abhi helpline par ya kisi bharose ke insaan ko phone karein.',
  nothing_found: 'Is baare mein kuch nahi mila. Doosre shabdon mein poochhkar dekhein.',
  search_unavailable: 'Search abhi kaam nahi kar raha. Thodi der baad koshish karein.',
  pages_unreadable: 'Page nahi khula, isliye usmein kya hai yeh batana mumkin nahi.',
  journal_access_off:
    'Aapki diary padhne ke liye Settings mein Memory aur diary ki anumati, dono chalu karein.',
  recipient_not_found: '{names} naam ka koi nahi mila. Unka handle kya hai?',
  too_many_recipients: 'Message zyada se zyada 10 logon ko aur chitthi ek ko ja sakti hai. Kinhein rakhein?',
  draft_needs_details: 'Zaroor. Ismein kya likhna hai, aur kiske liye?',
  confirmation_needs_tap: 'Abhi kuch nahi bheja gaya hai. Yeh sirf card ke button se hoga.',
};

export const TAMIL_PHRASES: Phrases = {
  greeting: 'வணக்கம்! இன்றைய நாள் எப்படிப் போகிறது?',
  welcome: 'மகிழ்ச்சி! வேறு ஏதாவது வேண்டுமானால் கேளுங்கள்.',
  listening: 'நான் கேட்டுக்கொண்டிருக்கிறேன். அதைப் பற்றி இன்னும் கொஞ்சம் சொல்வீர்களா?',
  found: 'நான் கண்டறிந்தவை இதோ:',
  nextSteps: 'அடுத்த படிகள்',
  nextStep: 'மூலத்தைத் திறந்து விவரங்களைப் பாருங்கள்.',
  draftReady: 'இதோ ஒரு வரைவு. விரும்பியபடி மாற்றுங்கள்.',
  crisis: 'நீங்கள் தனியாக இல்லை. தயவுசெய்து இப்போதே உதவி எண்ணையோ நம்பிக்கையான ஒருவரையோ அழையுங்கள்.',
  nothing_found: 'இதைப் பற்றி எதுவும் கிடைக்கவில்லை. வேறு சொற்களில் கேளுங்கள்.',
  search_unavailable: 'தேடல் இப்போது இயங்கவில்லை. சிறிது நேரம் கழித்து முயலுங்கள்.',
  pages_unreadable: 'அந்தப் பக்கத்தைத் திறக்க முடியவில்லை.',
  journal_access_off: 'உங்கள் நாட்குறிப்பைப் படிக்க, அமைப்புகளில் நினைவகத்தையும் நாட்குறிப்பு அனுமதியையும் இயக்குங்கள்.',
  recipient_not_found: '{names} என்ற பெயரில் யாரும் இல்லை. அவர்களின் பயனர்பெயர் என்ன?',
  too_many_recipients: 'செய்தியை அதிகபட்சம் 10 பேருக்கும் கடிதத்தை ஒருவருக்கும் அனுப்பலாம்.',
  draft_needs_details: 'என்ன எழுத வேண்டும், யாருக்கு?',
  confirmation_needs_tap: 'இன்னும் எதுவும் அனுப்பப்படவில்லை. அட்டையிலுள்ள பொத்தானைத் தட்டினால் மட்டுமே அது நடக்கும்.',
};
