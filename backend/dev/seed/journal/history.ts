import type { Mood } from '@saanjh/contracts/journal/entries';

export interface SeedDay {
  mood: Mood;
  text: string;
  /** The companion's reflection and question, and what Meera wrote back. */
  exchange?: { reflection: string; question: string; answer: string };
}

/** Meera's weeks, oldest first, each from Monday. The last is this week, of which only past days are written. */
export const MEERA_WEEKS: (SeedDay | null)[][] = [
  [
    {
      mood: 3,
      text: 'I am starting this because the days have begun to blur. Three meetings, one cold dosa, and a release that will not stand still.',
    },
    { mood: 2, text: 'Left the office after nine again. The auto driver asked if I was all right.' },
    {
      mood: 1,
      text: 'I snapped at Nikhil in the release meeting, in front of everyone. It was my estimate that was wrong, not his work. I have replayed it all evening.',
      exchange: {
        reflection:
          'You have already separated what was yours from what was his. Replaying it suggests that how you treat him matters to you.',
        question: 'What would you like to say to him tomorrow?',
        answer: 'Just sorry, without explaining it away. Before stand-up.',
      },
    },
    { mood: 3, text: 'Apologised. He shrugged and offered me half his vada.' },
    {
      mood: 4,
      text: 'We shipped at four and nothing caught fire. I sat in the office stairwell for ten minutes doing nothing at all, and it was the best part of the week.',
    },
    null,
    null,
  ],
  [
    { mood: 3, text: 'Dug my running shoes out from under the bed. That counts.' },
    {
      mood: 4,
      text: 'I ran three kilometres with Arjun before the traffic woke up. He talked the whole way so that I would not notice the hill. I noticed the hill.',
    },
    { mood: 2, text: 'Everything below the waist hurts. Took the lift to the first floor.' },
    null,
    {
      mood: 4,
      text: 'I went out alone this time and left my watch at home. No idea how far I ran. There was a man selling jasmine at the gate and the whole lane smelled of it.',
    },
    {
      mood: 5,
      text: 'I finished five kilometres without stopping, for the first time since college. Filter coffee afterwards has never tasted so earned.',
      exchange: {
        reflection:
          'On Monday, finding the shoes was enough. Five days later you are measuring yourself against college.',
        question: 'What kept you going in the last kilometre?',
        answer: 'Picking one lamp post at a time.',
      },
    },
    null,
  ],
  [
    { mood: 3, text: 'Booked the night train to Thanjavur. Upper berth, as always.' },
    null,
    {
      mood: 4,
      text: 'Appa was on the platform forty minutes early and pretended he had just arrived. He looks thinner. He carried my bag anyway, and I let him.',
    },
    {
      mood: 5,
      text: 'Paati taught me her rasam, with no measurements whatsoever. “Until it smells right,” she says. Amma stood behind her, silently holding up fingers for the spoons.',
      exchange: {
        reflection:
          'Three generations in one kitchen, and two versions of the recipe. You wrote it down like something you want to keep.',
        question: 'What else would you like to ask Paati?',
        answer: 'How she met Thatha. I have only heard his version.',
      },
    },
    { mood: 2, text: 'The marriage question came up at lunch. I went quiet.' },
    {
      mood: 4,
      text: 'Amma and I made peace over a basket of beans on the back step. Neither of us mentioned yesterday. She packed enough food for a family of six.',
    },
    null,
  ],
  [
    { mood: 2, text: 'Back to 214 unread emails. The flat is very quiet.' },
    {
      mood: 1,
      text: 'Two deadlines landed on the same afternoon, and I noticed how tired I was. I ate biscuits for dinner standing at the counter.',
    },
    { mood: 3, text: 'Said no to one thing. The sky did not fall. Read ten pages of a book.' },
    {
      mood: 4,
      text: 'I took a long walk by the lake and left my phone at home. The pelicans are back. I walked slowly enough to be overtaken by somebody’s grandfather.',
      exchange: {
        reflection:
          'Two days ago dinner was biscuits at the counter, and today you had time for pelicans. Leaving the phone behind seems to have helped.',
        question: 'What did you notice without it?',
        answer: 'That I was not actually in a hurry.',
      },
    },
    { mood: 4, text: 'A slow, quiet day. Made Paati’s rasam. It nearly smelled right.' },
    {
      mood: 5,
      text: 'Kavya and Zoya came over, and we talked on the floor until one. Nobody mentioned a job once. I had forgotten that Zoya snorts when she laughs.',
    },
    { mood: 4, text: 'Oil bath, newspaper, nap. Finished the book.' },
  ],
  [
    {
      mood: 4,
      text: 'Amma called during lunch and we talked for an hour about nothing. I had forgotten how much I like that. The review went better than I feared, too.',
      exchange: {
        reflection:
          'You walked in braced for the review, yet the call is what you wrote about first. An unhurried hour seems to have mattered more.',
        question: 'What would make room for another hour like that?',
        answer: 'Maybe Sunday mornings, before the house wakes up.',
      },
    },
    { mood: 2, text: 'I slept badly and was tired by ten. Ninety minutes at Silk Board did not help.' },
    { mood: 3, text: 'I had an ordinary day, and I did not mind. The tulsi has two new leaves.' },
    {
      mood: 5,
      text: 'I signed up for the 10K before I could talk myself out of it. Arjun has already sent a running plan, in colour.',
    },
    {
      mood: 4,
      text: 'We had dinner at the new Andhra place and laughed at Vikram pretending it was not spicy.',
    },
    { mood: 4, text: 'I walked to the second-hand book stalls and came back with four. I went for one.' },
  ],
];
