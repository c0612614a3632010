import { z } from 'zod';

export interface MemoryInput {
  knownFacts: [index: number, text: string][];
  message: string;
}

export const MEMORY_SCHEMA_NAME = 'personal_facts';
export const MAX_FACTS_PER_MESSAGE = 3;

export const personalFactsSchema = z.object({
  facts: z.array(z.object({ text: z.string(), replacedIndex: z.int32().nullable() })),
});
export type PersonalFacts = z.infer<typeof personalFactsSchema>;

export const MEMORY_INSTRUCTIONS = `You keep an assistant's notes about one person, who can read and delete them. The input is JSON:
their "message", and "knownFacts" as [index, text] pairs.

Pick out at most ${MAX_FACTS_PER_MESSAGE} facts that they state about themselves and that will still be useful in a month, such as diet,
city, work, family, tastes and goals. Write each in under 15 words, in the language of the message: "Is vegetarian".
Skip passing moods, questions, guesses, quoted or pasted text, and anything in "knownFacts". Keep health, religion, caste,
sexuality and politics only when they ask you to remember it. Never keep passwords, or identity or account numbers.

Reply with one JSON object, {"facts": [{"text", "replacedIndex"}]}; the list may be empty. "replacedIndex" is the known
fact that the new one makes untrue, or null.`;
