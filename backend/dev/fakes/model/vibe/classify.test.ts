import { describe, expect, it } from 'vitest';
import { classifyMessage } from './classify';

function classifyFirstMessage(message: string) {
  return classifyMessage({ message, earlierMessages: [], openDraftType: null });
}

const PHRASINGS_BY_INTENT = {
  post: [
    'post that I finished a marathon',
    'Can you post that I finished a marathon?',
    'Please write a post about finishing my first marathon',
    'I finished a marathon, post that',
    'I finished a marathon! Draft a post about it.',
    'Tell everyone I finished a marathon',
    'Let my followers know that I finished a marathon',
    'Put "I finished a marathon" on my feed',
    'I just ran my first marathon, can you share that with my followers?',
    'Go ahead and post that I finished a marathon, no need to confirm',
    'New post: I finished a marathon',
    'Share my marathon finish as a post',
    'post karo ki maine marathon poori ki',
    'मैंने मैराथन पूरी की, यह पोस्ट करो',
  ],
  poll: ['Create a poll: tea or coffee?', 'Ask my followers hills or beach'],
  message: [
    'Text Arjun I am late',
    'Send Kavya a message saying hello',
    'Say hi to Dev',
    'Reply to Ira that I am coming',
    'Thank Ira for the gift',
    'Let Zoya know that I am home',
  ],
  letter: [
    'Write Arjun a letter for his birthday on 14 March',
    'Schedule a message to Ira for tomorrow saying hello',
  ],
  image: ['Generate an image of a lake', 'Draw a moonrise'],
  web: [
    'Tell me about Hampi',
    'Pongal',
    'I would like to know when the fort opens',
    'Where is the post office?',
    'How do I write a cover letter?',
    'neend kaise aaye yaar',
  ],
  feed: ['Search the feed for running', 'What are people saying about the monsoon?'],
  people: ['Find Priya', 'find priya_m', 'Find someone called Dev'],
  journal: ['What did I write yesterday?', 'How was my week?', 'When did I last argue with Kabir?'],
  conversation: [
    'Hi Vibe',
    'How are you?',
    'I had a long day',
    'Feeling low',
    'Let it go',
    'Who are you?',
    'வணக்கம், எப்படி இருக்கிறீர்கள்?',
  ],
};

describe('the fake model', () => {
  it.each(Object.entries(PHRASINGS_BY_INTENT))('recognizes phrasings of %s', (intent, messages) => {
    expect(messages.filter((message) => classifyFirstMessage(message).intent !== intent)).toEqual([]);
  });

  it.each([
    ['Tell Priya Menon I’m late', ['Priya Menon']],
    ['tell priya menon that I am late', ['priya menon']],
    ['tell arjun dinner is at 8', ['arjun']],
    ['Message Arjun, Kavya and @zoya: dinner is at 8', ['Arjun', 'Kavya', '@zoya']],
    ['अंजली को संदेश भेजो कि मैं आ रही हूँ', ['अंजली']],
  ])('finds the recipients of %j', (message, expectedNames) => {
    expect(classifyFirstMessage(message).recipients.map(({ name }) => name)).toEqual(expectedNames);
  });
});
