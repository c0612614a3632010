import type { JournalMessage } from '@saanjh/contracts/journal/entries';
import { describe, expect, it } from 'vitest';
import { applyWritesToEntries, type JournalWrite } from './journalWrite';

const localDate = '2025-01-05';
const stamp = { writtenAt: '2025-01-05T10:00:00.000Z', timeZone: 'Asia/Kolkata' };

function createMessage(id: string, role: JournalMessage['role']): JournalMessage {
  return { ...stamp, id, role, text: id, editedAt: null };
}

/** The texts of a day of two answered messages after `write`, or undefined when the day is gone. */
function listTextsAfter(write: JournalWrite): string[] | undefined {
  const messages = [
    createMessage('first', 'member'),
    createMessage('first reply', 'companion'),
    createMessage('second', 'member'),
    createMessage('second reply', 'companion'),
  ];
  const entries = applyWritesToEntries(new Map([[localDate, { localDate, mood: 4, messages }]]), [write]);
  return entries.get(localDate)?.messages.map((message) => message.text);
}

describe('applyWritesToEntries', () => {
  it('does not repeat a queued message that the copy already has', () => {
    expect(
      listTextsAfter({ ...stamp, type: 'saveMessage', localDate, messageId: 'second', text: 'second' }),
    ).toHaveLength(4);
  });

  it('keeps only the replies before an edited message', () => {
    const texts = listTextsAfter({
      type: 'editMessage',
      localDate,
      messageId: 'second',
      text: 'edited',
      editedAt: stamp.writtenAt,
    });

    expect(texts).toEqual(['first', 'first reply', 'edited']);
  });

  it('removes a deleted message with every later reply', () => {
    expect(listTextsAfter({ type: 'deleteMessage', localDate, messageId: 'first' })).toEqual(['second']);
  });

  it('changes nothing for the deletion of a message that is already gone', () => {
    expect(listTextsAfter({ type: 'deleteMessage', localDate, messageId: 'unknown' })).toHaveLength(4);
  });

  it('removes a deleted day', () => {
    expect(listTextsAfter({ type: 'deleteEntry', localDate, writtenUntil: stamp.writtenAt })).toBeUndefined();
  });
});
