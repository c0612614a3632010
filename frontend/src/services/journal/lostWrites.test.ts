import type { JournalMessage } from '@saanjh/contracts/journal/entries';
import { expect, it } from 'vitest';
import type { LocalEntry } from './journalWrite';
import { listLostWrites } from './lostWrites';

const NOW = new Date('2025-01-07T10:00:00Z');
const message: JournalMessage = {
  id: 'message',
  role: 'member',
  text: 'I saw pelicans.',
  writtenAt: '2025-01-06T10:00:00.000Z',
  timeZone: 'UTC',
  editedAt: null,
};
const entry: LocalEntry = { localDate: '2025-01-06', mood: null, messages: [message] };
const editedEntry = {
  ...entry,
  messages: [{ ...message, text: 'I saw herons.', editedAt: '2025-01-06T11:00:00.000Z' }],
};

it('saves a missing message under its own id, day and time', () => {
  expect(listLostWrites([entry], [], NOW)).toMatchObject([
    { type: 'saveMessage', messageId: 'message', localDate: '2025-01-06', writtenAt: message.writtenAt },
  ]);
});

it('repeats an edit that the server lacks', () => {
  expect(listLostWrites([editedEntry], [entry], NOW)).toMatchObject([
    { type: 'editMessage', text: 'I saw herons.' },
  ]);
});

it('keeps a later edit on the server', () => {
  expect(listLostWrites([entry], [editedEntry], NOW)).toEqual([]);
});

it('saves a missing mood', () => {
  expect(listLostWrites([{ ...entry, mood: 4 }], [entry], NOW)).toMatchObject([
    { type: 'saveMood', mood: 4 },
  ]);
});

it('does not save a companion reply as the text of the member', () => {
  expect(listLostWrites([{ ...entry, messages: [{ ...message, role: 'companion' }] }], [], NOW)).toEqual([]);
});
