import type { JournalMessage } from '@saanjh/contracts/journal/entries';
import { describe, expect, it } from 'vitest';
import { createExcerpt, searchEntries } from './journalSearch';

function isSearchMatch(query: string, text: string, role: JournalMessage['role'] = 'member'): boolean {
  const message = { id: 'message', role, text, writtenAt: '', timeZone: 'UTC', editedAt: null };
  return searchEntries([{ localDate: '2025-01-05', mood: null, messages: [message] }], query).length > 0;
}

describe('searchEntries', () => {
  it('matches words in any order and case', () => {
    expect(isSearchMatch('LAKE walk', 'I walked by the lake.')).toBe(true);
  });

  it('requires every word', () => {
    expect(isSearchMatch('lake run', 'I walked by the lake.')).toBe(false);
  });

  it('distinguishes vowel signs', () => {
    expect(isSearchMatch('दिल', 'दाल बनी')).toBe(false);
  });

  it('ignores companion replies', () => {
    expect(isSearchMatch('lake', 'You walked by the lake.', 'companion')).toBe(false);
  });
});

describe('createExcerpt', () => {
  it('starts five words before the first match', () => {
    const words = createExcerpt('1 2 3 4 5 6 7 lake 8', 'lake');

    expect(words.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(' ')).toBe(
      '… 3 4 5 6 7 [lake] 8',
    );
  });
});
