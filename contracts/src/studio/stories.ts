import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { languageCodeSchema } from '../languages';
import { createTextSchema } from '../text';

export const MAX_STORY_THEME_LENGTH = 200;
export const MAX_CHARACTER_COUNT = 6;
export const MAX_CHARACTER_LENGTH = 40;
const MAX_STORY_LENGTH = 30_000;

// prettier-ignore
export const STORY_TRADITIONS = ['ramayana', 'panchatantra', 'mahabharata', 'jataka', 'sangam', 'sufi', 'folk'] as const;
export type StoryTradition = (typeof STORY_TRADITIONS)[number];

export const STORY_TONES = ['gentle', 'playful', 'heroic', 'devotional'] as const;
export type StoryTone = (typeof STORY_TONES)[number];

export const STORY_LENGTHS = ['short', 'medium', 'long'] as const;
export type StoryLength = (typeof STORY_LENGTHS)[number];

export const storyPromptSchema = z
  .object({
    tradition: z.enum(STORY_TRADITIONS).optional(),
    theme: createTextSchema(MAX_STORY_THEME_LENGTH).optional(),
    characters: z.array(createTextSchema(MAX_CHARACTER_LENGTH).min(1)).max(MAX_CHARACTER_COUNT).default([]),
    tone: z.enum(STORY_TONES).default('gentle'),
    length: z.enum(STORY_LENGTHS).default('medium'),
    language: languageCodeSchema.default('en'),
  })
  .refine((prompt) => prompt.tradition || prompt.theme, {
    path: ['theme'],
    error: 'must not be empty when tradition is absent',
  });
export type StoryPrompt = z.infer<typeof storyPromptSchema>;

export const newStorySchema = z.object({
  prompt: storyPromptSchema,
  /** As it was streamed; `parseStoryText` splits it into title and paragraphs. */
  text: createTextSchema(MAX_STORY_LENGTH).min(1),
});
export type NewStory = z.infer<typeof newStorySchema>;

export const storySchema = newStorySchema.extend({ id: idSchema, createdAt: timestampSchema });
export type Story = z.infer<typeof storySchema>;
