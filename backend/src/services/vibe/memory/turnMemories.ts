import { truncateGraphemes } from '@saanjh/contracts/text';
import type { Memory } from '@saanjh/contracts/vibe/memories';
import { createTaskMessages } from '../../../integrations/model/taskMessages';
import { takeWithinTokenCount } from '../../../integrations/model/tokenBudget';
import { getRemainingTokenCount, getTokenBudget } from '../pipeline/contextBudget';
import type { Turn } from '../pipeline/turn';
import {
  MAX_FACTS_PER_MESSAGE,
  MEMORY_INSTRUCTIONS,
  MEMORY_SCHEMA_NAME,
  personalFactsSchema,
  type MemoryInput,
} from '../prompts/extractMemories.prompt';
import { createPassage, normalizeWords } from '../sources/passages';
import { rankPassages } from '../sources/rankPassages';
import { listMemoriesForModel, saveMemories } from './memory.service';

const MAX_MEMORY_LENGTH = 160;

/** The memories that fit the budget: those related to the message first, then the newest. */
export async function selectMemories({ context, account, text }: Turn): Promise<string[] | undefined> {
  const texts = (await listMemoriesForModel(context, account)).map((memory) => memory.text);
  if (texts.length === 0) return undefined;
  const rankedMemories = await rankPassages(
    text,
    texts.map((memoryText) => createPassage(memoryText)),
  );
  const orderedTexts = new Set([...rankedMemories.map(({ passage }) => passage.text), ...texts]);
  return takeWithinTokenCount([...orderedTexts], getTokenBudget(context, 'memories'));
}

async function extractAndSaveFacts({ context, account, answerId, text, signal }: Turn): Promise<Memory[]> {
  const memories = await listMemoriesForModel(context, account);
  const knownFacts = takeWithinTokenCount(
    [...memories.map((memory) => memory.text).entries()],
    getRemainingTokenCount(context, MEMORY_INSTRUCTIONS, text),
  );
  const { facts } = await context.integrations.chatModel.generateObject({
    schemaName: MEMORY_SCHEMA_NAME,
    schema: personalFactsSchema,
    messages: createTaskMessages(MEMORY_INSTRUCTIONS, { knownFacts, message: text } satisfies MemoryInput),
    maxOutputTokens: getTokenBudget(context, 'output'),
    signal,
  });

  const knownTexts = memories.map((memory) => normalizeWords(memory.text));
  const newFacts = facts
    .map((fact) => ({ ...fact, text: truncateGraphemes(fact.text.trim(), MAX_MEMORY_LENGTH) }))
    .filter((fact) => fact.text && !knownTexts.includes(normalizeWords(fact.text)))
    .slice(0, MAX_FACTS_PER_MESSAGE);
  const outdatedMemories = memories.filter((_, index) =>
    newFacts.some(({ replacedIndex }) => replacedIndex === index),
  );
  return saveMemories(context, account.id, {
    answerId,
    texts: newFacts.map((fact) => fact.text),
    outdatedIds: outdatedMemories.map(({ id }) => id),
  });
}

/** Reads only the member's message, so no page, post or journal text can become a memory. Errors are only logged. */
export async function saveTurnMemories(turn: Turn): Promise<void> {
  try {
    const savedMemories = await extractAndSaveFacts(turn);
    if (savedMemories.length > 0) turn.sendEvent({ event: 'details', data: { savedMemories } });
  } catch (error) {
    turn.context.logger.warn({ err: error }, 'Saving memories failed');
  }
}
