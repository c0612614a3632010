import type { Message } from '@saanjh/contracts/chat/messages';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  addLiveMessage,
  addOlderPage,
  applyResync,
  createTimeline,
  hasGap,
  trimTimeline,
  type Timeline,
} from './timeline';

const NO_CHANGES = { items: [], revision: 0, isComplete: true };

const createMessage = (sequenceNumber: number) =>
  ({ id: `id-${sequenceNumber}`, sequenceNumber, body: 'text' }) as Message;
const createPage = (sequenceNumbers: number[]) => ({
  items: sequenceNumbers.map(createMessage),
  nextCursor: null,
  revision: 0,
});
const createTestTimeline = (sequenceNumbers: number[]) => createTimeline(createPage(sequenceNumbers), 0);
const getSequenceNumbers = (timeline: Timeline) => timeline.messages.map((message) => message.sequenceNumber);

it('holds every message once and in order after any events and one resync', () => {
  const allNumbers = [1, 2, 3, 4, 5, 6];
  const property = fc.property(fc.array(fc.constantFrom(...allNumbers)), (eventNumbers) => {
    const timeline = eventNumbers.map(createMessage).reduce(addLiveMessage, createTestTimeline([]));
    const missedMessages = allNumbers
      .filter((number) => number > timeline.syncedSequenceNumber)
      .map(createMessage);

    expect(getSequenceNumbers(applyResync(timeline, missedMessages, NO_CHANGES))).toEqual(allNumbers);
  });
  fc.assert(property, { seed: 1 });
});

it('reports a gap when an event skips a sequence number', () => {
  expect(hasGap(addLiveMessage(createTestTimeline([1]), createMessage(2)))).toBe(false);
  expect(hasGap(addLiveMessage(createTestTimeline([1]), createMessage(3)))).toBe(true);
});

it('keeps a deletion when the original message arrives again', () => {
  const deletedMessage = { ...createMessage(1), body: null };
  const timeline = applyResync(createTestTimeline([1]), [], { ...NO_CHANGES, items: [deletedMessage] });

  expect(addLiveMessage(timeline, createMessage(1)).messages).toEqual([deletedMessage]);
});

it('ignores a late send response that is older than the loaded page', () => {
  expect(getSequenceNumbers(addLiveMessage(createTestTimeline([8, 9]), createMessage(2)))).toEqual([8, 9]);
});

it('ignores a change to a message that is not loaded', () => {
  const timeline = applyResync(createTestTimeline([5]), [], { ...NO_CHANGES, items: [createMessage(1)] });

  expect(getSequenceNumbers(timeline)).toEqual([5]);
});

it('ignores an older page that no longer adjoins the timeline', () => {
  expect(getSequenceNumbers(addOlderPage(createTestTimeline([9]), createPage([1, 2]), 3))).toEqual([9]);
});

it('keeps the newest messages when trimmed, and can load the rest again', () => {
  expect(trimTimeline(createTestTimeline([1, 2, 3]), 1)).toMatchObject({
    messages: [{ sequenceNumber: 3 }],
    hasOlderMessages: true,
  });
});
