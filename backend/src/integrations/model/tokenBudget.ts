const ASCII_CHARACTERS_PER_TOKEN = 3;

/** An estimate that needs no tokenizer. It counts each non-ASCII character as a token, as Indian scripts often are. */
export function estimateTokenCount(text: string): number {
  const asciiCharacterCount = text.replace(/[^\p{ASCII}]/gu, '').length;
  return Math.ceil(asciiCharacterCount / ASCII_CHARACTERS_PER_TOKEN) + text.length - asciiCharacterCount;
}
