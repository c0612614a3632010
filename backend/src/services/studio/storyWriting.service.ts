import { LANGUAGES } from '@saanjh/contracts/languages';
import type { StoryPrompt } from '@saanjh/contracts/studio/stories';
import type { TextStreamEvent } from '@saanjh/contracts/textStream';
import type { Context } from '../../context';
import { convertToHttpError } from '../../errorConversion';
import { createTaskMessages } from '../../integrations/model/taskMessages';
import { estimateTokenCount } from '../../integrations/model/tokenBudget';
import { consumeAiQuota } from '../aiQuota/aiQuota.service';
import { isPromptAllowed } from '../safety/promptSafety.service';
import {
  STORY_INSTRUCTIONS,
  TONE_DESCRIPTIONS,
  TRADITION_DESCRIPTIONS,
  WORD_COUNTS,
  type StoryInput,
} from './story.prompt';

const STORY_TEMPERATURE = 0.9;
// A word in an Indian script can take this many tokens.
const MAX_TOKENS_PER_WORD = 8;

function streamStoryText(context: Context, prompt: StoryPrompt, signal: AbortSignal): AsyncGenerator<string> {
  const { chatModel } = context.integrations;
  const input: StoryInput = {
    tradition: prompt.tradition ? TRADITION_DESCRIPTIONS[prompt.tradition] : null,
    theme: prompt.theme || null,
    characters: prompt.characters,
    tone: TONE_DESCRIPTIONS[prompt.tone],
    wordCount: WORD_COUNTS[prompt.length],
    language: LANGUAGES[prompt.language].englishName,
  };
  const messages = createTaskMessages(STORY_INSTRUCTIONS, input);
  const freeTokenCount = chatModel.contextTokenCount - estimateTokenCount(JSON.stringify(messages));
  const maxOutputTokens = Math.min(input.wordCount * MAX_TOKENS_PER_WORD, freeTokenCount);
  return chatModel.streamText({ messages, maxOutputTokens, temperature: STORY_TEMPERATURE, signal });
}

async function* generateStoryEvents(
  context: Context,
  prompt: StoryPrompt,
  signal: AbortSignal,
): AsyncGenerator<TextStreamEvent> {
  const memberText = [prompt.theme, ...prompt.characters].filter(Boolean).join('\n');
  try {
    if (memberText && !(await isPromptAllowed(context, { purpose: 'story', request: memberText }, signal))) {
      yield { event: 'blocked', data: { blocked: true } };
    } else {
      for await (const text of streamStoryText(context, prompt, signal))
        yield { event: 'token', data: { text } };
    }
  } catch (error) {
    if (signal.aborted) return;
    context.logger.error({ err: error }, 'Writing a story failed');
    yield { event: 'error', data: { code: convertToHttpError(error).code } };
  }
  yield { event: 'done', data: {} };
}

/** Throws 429 before the first event. Nothing is stored until the member saves the story. */
export async function startStory(
  context: Context,
  userId: string,
  prompt: StoryPrompt,
  signal: AbortSignal,
): Promise<AsyncGenerator<TextStreamEvent>> {
  await consumeAiQuota(context, userId, 'text');
  return generateStoryEvents(context, prompt, signal);
}
