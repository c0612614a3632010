import { z } from 'zod';

// llama.cpp rejects an escape such as `\d` and a missing anchor. `(?` crashes the whole Ollama 0.24 server.
const UNSUPPORTED_PATTERN_SYNTAX = /\\|\(\?|^[^^]|[^$]$/;

/** Returns an equivalent of `pattern` that every server compiles, or undefined when there is none. */
function simplifyPattern(pattern: string): string | undefined {
  const simplifiedPattern = pattern.replaceAll('\\d', '[0-9]').replaceAll('(?:', '(');
  return UNSUPPORTED_PATTERN_SYNTAX.test(simplifiedPattern) ? undefined : simplifiedPattern;
}

/**
 * Converts `schema` to the subset of JSON Schema that llama.cpp, Ollama and vLLM all compile to a grammar. zod enforces
 * the omitted constraints on the response.
 */
export function convertToJsonSchema(schema: z.ZodType): Record<string, unknown> {
  return z.toJSONSchema(schema, {
    override({ jsonSchema }) {
      // llama.cpp rejects a repetition count of 2,000 or more.
      delete jsonSchema.maxLength;
      jsonSchema.pattern &&= simplifyPattern(jsonSchema.pattern);
      // The pattern is stricter: the grammar of `format: date` admits 30 February.
      if (jsonSchema.pattern) delete jsonSchema.format;
    },
  });
}
