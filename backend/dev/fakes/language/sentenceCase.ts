export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Adds the capital letter and the full stop that `text` lacks. */
export function formatAsSentence(text: string): string {
  const sentence = capitalizeFirstLetter(text.trim());
  if (!/[\p{L}\p{M}\p{N}]$/u.test(sentence) || /https?:\S+$/.test(sentence)) return sentence;
  return sentence + (/\p{Script=Devanagari}$/u.test(sentence) ? '।' : '.');
}
