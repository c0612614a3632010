const ASCII_CHARACTERS_PER_TOKEN = 3;
const OMISSION_MARK = ' … ';
const KEPT_SHARE_PER_STEP = 0.9;

/** An estimate that needs no tokenizer. It counts each non-ASCII character as a token, as Indian scripts often are. */
export function estimateTokenCount(text: string): number {
  const asciiCharacterCount = text.replace(/[^\p{ASCII}]/gu, '').length;
  return Math.ceil(asciiCharacterCount / ASCII_CHARACTERS_PER_TOKEN) + text.length - asciiCharacterCount;
}

/** Cuts from the middle, because a long paste usually has its question at the start or the end. */
export function truncateToTokenCount(text: string, maxTokenCount: number): string {
  let truncatedText = text;
  let keptLength = text.length / 2;
  while (estimateTokenCount(truncatedText) > maxTokenCount && keptLength > 0) {
    keptLength = Math.floor(keptLength * KEPT_SHARE_PER_STEP);
    truncatedText = text.slice(0, keptLength) + OMISSION_MARK + text.slice(text.length - keptLength);
  }
  return truncatedText.toWellFormed();
}

/** The longest prefix of `items` whose JSON fits in `maxTokenCount`. */
export function takeWithinTokenCount<Item>(items: Item[], maxTokenCount: number): Item[] {
  let tokenCount = 0;
  const overflowIndex = items.findIndex((item) => {
    tokenCount += estimateTokenCount(JSON.stringify(item));
    return tokenCount > maxTokenCount;
  });
  return overflowIndex === -1 ? items : items.slice(0, overflowIndex);
}
