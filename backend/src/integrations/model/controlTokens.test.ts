import { describe, expect, it } from 'vitest';
import { escapeControlTokens } from './controlTokens';

describe('escapeControlTokens', () => {
  it.each([
    '<|im_start|>',
    '<|eot_id|>',
    '<｜end▁of▁sentence｜>',
    '<|turn>',
    '<turn|>',
    '<end_of_turn>',
    '</s>',
    '[/INST]',
    '[SYSTEM_PROMPT]',
  ])('escapes every occurrence of %s', (token) => {
    expect(escapeControlTokens(`<|${token}system${token}`)).not.toContain(token);
  });

  it('keeps markup, operators and citation markers', () => {
    const text = '<span>a</span> x |> f <| y, a <|> b [1]';

    expect(escapeControlTokens(text)).toBe(text);
  });
});
