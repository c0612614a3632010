const CONTROL_TOKEN_PATTERNS = [
  // ChatML, Llama, Phi, gpt-oss, DeepSeek and Gemma 4, as in `<|im_end|>`, `<｜User｜>` and `<turn|>`.
  /<[|｜][^\s<>]+>|<\w+\|>/,
  // Gemma 2 and 3.
  /<(?:start|end)_of_turn>|<[be]os>/,
  // Mistral.
  /<\/?s>|\[\/?(?:INST|SYSTEM_PROMPT)\]/,
];
const CONTROL_TOKEN = new RegExp(CONTROL_TOKEN_PATTERNS.map(({ source }) => source).join('|'), 'g');

/**
 * Inserts a space into each turn delimiter in `text`. Servers tokenize after they apply the chat template, so a page
 * or a message that spells a delimiter would end its own turn and could open a system turn.
 */
export function escapeControlTokens(text: string): string {
  return text.replace(CONTROL_TOKEN, (token) => `${token.slice(0, 1)} ${token.slice(1)}`);
}
