const OPENING_TAG = '<think>';
const CLOSING_TAG = '</think>';

/**
 * Returns `text` without a leading `<think>` block or leading whitespace. `text` may be a prefix of a stream:
 * while the block could still be open, the result is empty.
 */
export function removeReasoningText(text: string): string {
  const trimmedText = text.trimStart();
  if (OPENING_TAG.startsWith(trimmedText)) return '';
  if (!trimmedText.startsWith(OPENING_TAG)) return trimmedText;
  const closingIndex = trimmedText.indexOf(CLOSING_TAG);
  return closingIndex === -1 ? '' : trimmedText.slice(closingIndex + CLOSING_TAG.length).trimStart();
}
