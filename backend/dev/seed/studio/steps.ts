import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@saanjh/contracts/durations';
import type { StoryPrompt } from '@saanjh/contracts/studio/stories';
import { saveStory } from '../../../src/services/studio/story.service';
import { startStory } from '../../../src/services/studio/storyWriting.service';
import { rewindClock, type SeedContext, type SeedStep } from '../seedContext';

const MEERA_STORIES: { ageDays: number; prompt: StoryPrompt }[] = [
  {
    ageDays: 16,
    prompt: {
      tradition: 'folk',
      characters: ['गिलहरी', 'हाथी'],
      tone: 'gentle',
      length: 'short',
      language: 'hi',
    },
  },
  {
    ageDays: 3,
    prompt: {
      tradition: 'panchatantra',
      characters: ['A young crow', 'A tortoise'],
      tone: 'playful',
      length: 'medium',
      language: 'en',
    },
  },
];

async function seedStories(seedContext: SeedContext): Promise<void> {
  const { context, userIds } = seedContext;
  for (const { ageDays, prompt } of MEERA_STORIES) {
    rewindClock(seedContext, ageDays * DAY_MS);
    let text = '';
    for await (const { event, data } of await startStory(
      context,
      userIds.meera,
      prompt,
      new AbortController().signal,
    )) {
      if (event === 'token') text += data.text;
    }
    await saveStory(context, userIds.meera, randomUUID(), { prompt, text });
  }
}

export const STUDIO_SEED_STEPS: SeedStep[] = [seedStories];
