import type { AnswerContext } from '../../../../src/services/vibe/prompts/answer.prompt';
import { extractKeywords } from '../../language/keywords';
import { findFacts } from './memories';
import { getPhrases, parseLanguage } from './phrases/phrasebook';

const GREETING =
  /\b(?:hi+|hello|hey|namaste|vanakkam|good (?:morning|afternoon|evening)|how are you(?: doing)?(?: today)?|how['’]?s it going|what['’]?s up|kaise ho|kya haal|eppadi iruk\w+)\b|नमस्ते|नमस्कार|नमो नमः|कैस[ेी] (?:हो|हैं)|कसे आहात|कथम् अस्ति|வணக்கம்|எப்படி இருக்\S+|నమస్\S+|ఎలా ఉన్నా\S+|ನಮಸ್\S+|ಹೇಗಿದ್\S+|നമസ്\S+|സുഖമാണോ|નમસ્\S+|કેમ છો|নমস্\S+|কেমন আছ\S+|কেনে আছ\S+|ਸਤਿ? ਸ੍ਰੀ ਅਕਾਲ|ਕਿਵੇਂ ਹੋ|ନମସ୍\S+|କେମିତି ଅଛ\S+|آداب|السلام علیکم|سلام|کیسے ہیں/gi;
const THANKS =
  /\b(?:thanks?|thank you|shukriya|dhanyavaad|nandri)\b|धन्यवाद\S*|शुक्रिया|நன்றி|ధన్యవాద\S+|ಧನ್ಯವಾದ\S*|നന്ദി|આભાર|ধন্যবাদ|ਧੰਨਵਾਦ|ଧନ୍ୟବାଦ|شکریہ/gi;
const FORM_OF_ADDRESS = /\b(?:vibe|yaar|aap|lot)\b|तुम्ही|तुम|भवान्|நீங்கள்|మీరు|ನೀವು|તમે|আপনি|আপুনি|ਤੁਸੀਂ|ଆପଣ|آپ/gi;
const MEMORY_QUESTION =
  /\b(?:remember|know) about me\b|\bdo you remember\b|\bwhere do i (?:live|work)\b|\bwhat(?: is|['’]s) my\b/i;

interface Topic {
  pattern: RegExp;
  reply: string;
  /** What Mentor adds. */
  steps?: string[];
}

const ASSISTANT_TOPICS: Topic[] = [
  {
    pattern: /\b(?:who|what) are you\b|\bwhat can you do\b|\byour name\b/i,
    reply:
      'I’m Vibe, an AI. I can look things up with sources, search your feed, and draft a post, poll, message or letter for you to confirm.',
  },
  {
    pattern: /\b(?:tell|write) me a (?:story|joke|poem)\b/i,
    reply:
      'Story studio is the place for that. Pick a tradition and a few characters, and I’ll write you one.',
  },
  {
    pattern: /^(?:bye|goodbye|good ?night|see you)\b/i,
    reply: 'Take care. I’m here whenever you want to talk.',
  },
  {
    pattern: /^(?:ok|okay|cool|nice|great|hmm+|sure|got it)\W*$/i,
    reply: 'Good. What would you like to do next?',
  },
];

const FEELING_TOPICS: Topic[] = [
  {
    pattern: /\b(?:stressed|anxious|worried|nervous|overwhelmed|scared)\b/i,
    reply: 'Feeling {word} takes a lot out of you. Which part is weighing on you most?',
    steps: ['Write down the one thing that worries you most.', 'Give its smallest part ten minutes today.'],
  },
  {
    pattern: /\b(?:sad|lonely|upset|angry|low|frustrated|homesick|stuck|bored)\b/i,
    reply: 'I’m sorry you’re feeling {word}. Do you want to tell me what happened?',
    steps: ['Name what set the feeling off.', 'Tell one person you trust about it today.'],
  },
  {
    pattern: /\b(?:tired|exhausted|drained|sleepy)\b/i,
    reply: 'No wonder you want a pause if you’re {word}. What took the most out of you?',
    steps: ['Drop one task that can wait.', 'Pick a time to stop tonight, and keep it.'],
  },
  {
    pattern: /\b(?:happy|excited|proud|finished|passed|won|promoted|great day)\b/i,
    reply: 'That’s lovely to hear! What was the best moment?',
    steps: ['Note what made it work.', 'Choose the next goal while it is fresh.'],
  },
];

const GENERAL_STEPS = [
  'Put what you want into one sentence.',
  'Choose one small thing to do about it this week.',
];

/** A greeting, thanks or a question about Vibe, with no other subject. */
export function isSmallTalk(message: string): boolean {
  if (MEMORY_QUESTION.test(message) || ASSISTANT_TOPICS.some(({ pattern }) => pattern.test(message)))
    return true;
  const remainingText = message.replace(GREETING, '').replace(THANKS, '');
  return (
    remainingText !== message && extractKeywords(remainingText.replace(FORM_OF_ADDRESS, '')).length === 0
  );
}

function recallMemories(memories: string[] = []): string {
  if (memories.length === 0)
    return 'I have nothing saved about you. When Memory is on in Settings, I keep short facts that you tell me.';
  return `Here’s what I remember about you:\n\n${memories.map((memory) => `- ${memory}`).join('\n')}`;
}

function reflectInEnglish(message: string, isMentor: boolean): string {
  const topic = FEELING_TOPICS.find(({ pattern }) => pattern.test(message));
  const generalReply =
    findFacts(message).length > 0
      ? 'Good to know, thank you. What would you like help with?'
      : 'I’m listening. How do you feel about it?';
  const reply =
    topic?.reply.replace('{word}', topic.pattern.exec(message)?.[0].toLowerCase() ?? '') ?? generalReply;
  const steps = (topic?.steps ?? GENERAL_STEPS).map((step, index) => `${index + 1}. ${step}`);
  return isMentor ? `${reply}\n\n### Next steps\n\n${steps.join('\n')}` : reply;
}

export function writeSmallTalk(
  message: string,
  { replyLanguage, memberName, memories }: AnswerContext,
  isMentor: boolean,
): string {
  const phrases = getPhrases(replyLanguage);
  const isEnglish = parseLanguage(replyLanguage) === 'en';
  const assistantTopic = ASSISTANT_TOPICS.find(({ pattern }) => pattern.test(message));
  if (isEnglish && assistantTopic) return assistantTopic.reply;
  if (isEnglish && MEMORY_QUESTION.test(message)) return recallMemories(memories);
  if (isSmallTalk(message)) {
    return message.match(THANKS)
      ? phrases.welcome
      : phrases.greeting.replace('{name}', memberName.split(' ')[0] ?? '');
  }
  return isEnglish ? reflectInEnglish(message, isMentor) : phrases.listening;
}
