import { createEmptyAnswer, type VibeAnswer } from '@saanjh/contracts/vibe/messages';
import { describe, expect, it } from 'vitest';
import { activateLanguage } from '../../i18n/i18n';
import { formatAnswerWithSources, getWebDomain } from './sources';

describe('getWebDomain', () => {
  it.each([
    ['https://www.Travel.example:8443/hampi?a=b', 'travel.example'],
    ['https://bank.example@other.example/', 'other.example'],
    ['https://other.example\\@bank.example/', 'other.example'],
    ['https://blog.example/@meera', 'blog.example'],
    ['file:///notes.txt', null],
    ['saanjh://posts/1', null],
  ])('reads %s as %s', (url, expectedDomain) => {
    expect(getWebDomain(url)).toBe(expectedDomain);
  });
});

describe('formatAnswerWithSources', () => {
  it('lists each source with its URL unchanged, after the plain text', async () => {
    await activateLanguage('en');
    const url = 'https://wiki.example/%E0%A4%A8';
    const answer: VibeAnswer = {
      ...createEmptyAnswer({ id: 'answer', threadId: 'thread', questionId: 'question', createdAt: '' }),
      state: 'complete',
      content: 'Pongal is in **January** [1].',
      sources: [{ kind: 'web', index: 1, title: 'Pongal', url, domain: 'wiki.example' }],
    };

    expect(formatAnswerWithSources(answer).split('\n\n')).toEqual([
      'Pongal is in January [1].',
      `[1] Pongal · ${url}`,
      'AI can be wrong. Review before you rely on it.',
    ]);
  });
});
