/** The stems of the imperative verbs and nouns by which the fake model recognizes a command in an Indian script. */
const POST_NOUN = 'पोस्ट|পো[সষ]্ট|પોસ્ટ|ਪੋਸਟ|ପୋଷ୍ଟ|پوسٹ|పోస్ట్|ಪೋಸ್ಟ್|പോസ്റ്റ്';
const DO_VERB = 'कर|ক[রৰ]|કર|ਕਰ|କର|کر|చె|చే|ಮಾಡ|ചെയ';
const PUBLISH_VERB = 'பதிவிடு|प्रकाशय';
const LETTER_NOUN = 'चिट्ठी|पत्र|চিঠি|પત્ર|ਚਿੱਠੀ|ਖ਼ਤ|ଚିଠି|خط|ఉత్తరం|ಪತ್ರ|കത്ത|கடிதம்';
const WRITE_VERB = 'लि[खह]|ল[েি]খ|લખ|ਲਿਖ|ଲେଖ|لکھ|రాయ|ಬರೆ|എഴുത|எழுத';
const SEARCH_VERB = 'खोज|शोध|अन्विष्य|খুঁজ|বিচাৰ|શોધ|ਖੋਜ|ਲੱਭ|ଖୋଜ|تلاش|వెతు|ಹುಡುಕ|തിര|தேட';

// The verb ends the command, after an object such as "this".
const LEADING_WORDS = String.raw`^(?:[^\s:]+ ){0,3}?`;
const SUFFIX = String.raw`[^\s:]*`;

/** `rest` holds the text of the post. */
export const NATIVE_POST_COMMAND = `${LEADING_WORDS}(?:(?:${POST_NOUN})${SUFFIX} (?:${DO_VERB})|${PUBLISH_VERB})${SUFFIX}(?<rest>[: ].*)`;

/** `rest` holds the recipient and the text. Some commands end in a word for "addressee". */
export const NATIVE_LETTER_COMMAND = `${LEADING_WORDS}(?:${LETTER_NOUN})${SUFFIX} (?:${WRITE_VERB})${SUFFIX}(?: প্[রৰ]াপক| ପ୍ରାପକ| بنام)?:?(?<rest>.*)`;

/** Matches up to the colon that precedes the topic. */
export const NATIVE_SEARCH_COMMAND = new RegExp(`${LEADING_WORDS}(?:${SEARCH_VERB})[^:?]*:`);
