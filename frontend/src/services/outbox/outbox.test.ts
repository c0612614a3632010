import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { installTestPlatform } from '../../../dev/testing/testPlatform';
import { useDeviceStatus } from '../../store/deviceStatus';
import { useSessionStore } from '../../store/session';
import { createResponseError, RequestError } from '../api/requestError';
import { openEncryptedStore } from '../storage/encryptedStore';
import { discardItem, enqueueItem, retryItem } from './outbox';
import { startOutboxSender } from './outboxSender';
import { getOutboxItems, loadOutbox } from './outboxStorage';

const POLL_OPTIONS = { timeout: 10_000 };
const deliveredTexts: string[] = [];
const kind = { name: 'note', payloadSchema: z.string(), sendItem: vi.fn(), releasePayload: vi.fn() };
let sender;

async function launchApp(userId = 'user-a') {
  await sender?.stop();
  const store = await openEncryptedStore(userId);
  useSessionStore.setState({ session: { userId, store } });
  await loadOutbox(store);
  sender = startOutboxSender(store, [kind]);
}

const enqueueText = (text: string, queueName = 'chat') =>
  enqueueItem(kind, { id: crypto.randomUUID(), queueName, payload: text });
const setOnline = (isOnline: boolean) => useDeviceStatus.setState({ isOnline });

async function enqueueRefusedText(text: string) {
  kind.sendItem.mockRejectedValueOnce(new RequestError('user_blocked', 403));
  enqueueText(text);
  await vi.waitUntil(() => getOutboxItems()[0]?.errorCode, POLL_OPTIONS);
  return getOutboxItems()[0];
}

beforeEach(async () => {
  vi.resetAllMocks();
  deliveredTexts.length = 0;
  kind.sendItem.mockImplementation(async ({ payload }) => deliveredTexts.push(payload));
  installTestPlatform();
  setOnline(true);
  await launchApp();
});
afterEach(() => sender.stop());

it('delivers a queue in order when the first attempt gets a 503', async () => {
  kind.sendItem.mockRejectedValueOnce(new RequestError('service_unavailable', 503));

  ['1', '2', '3'].forEach((text) => enqueueText(text));

  await expect.poll(() => deliveredTexts, POLL_OPTIONS).toEqual(['1', '2', '3']);
});

it.each([500, 521])('retries after a %i from a proxy or from object storage', async (status) => {
  kind.sendItem.mockRejectedValueOnce(createResponseError(status, '<html>Error</html>'));

  enqueueText('1');

  await expect.poll(() => deliveredTexts, POLL_OPTIONS).toEqual(['1']);
});

it('does not hold one queue behind another', async () => {
  kind.sendItem.mockRejectedValueOnce(new RequestError('timeout'));

  enqueueText('delayed', 'first chat');
  enqueueText('prompt', 'second chat');

  await expect.poll(() => deliveredTexts, POLL_OPTIONS).toEqual(['prompt', 'delayed']);
});

it('delivers items that were queued offline before a restart', async () => {
  setOnline(false);
  ['1', '2'].forEach((text) => enqueueText(text));
  await useSessionStore.getState().session.store.getItem('wait for earlier writes');

  await launchApp();
  setOnline(true);

  await expect.poll(() => deliveredTexts, POLL_OPTIONS).toEqual(['1', '2']);
});

it('loads none of the items of another account', async () => {
  await enqueueRefusedText('private');

  await launchApp('user-b');

  expect(getOutboxItems()).toEqual([]);
});

it('keeps a refused item with its error code, and sends the next', async () => {
  await enqueueRefusedText('refused');

  enqueueText('next');

  await expect
    .poll(getOutboxItems, POLL_OPTIONS)
    .toMatchObject([{ payload: 'refused', errorCode: 'user_blocked' }]);
  expect(deliveredTexts).toEqual(['next']);
});

it('sends a refused item again on retry', async () => {
  retryItem(await enqueueRefusedText('again'));

  await expect.poll(() => deliveredTexts, POLL_OPTIONS).toEqual(['again']);
});

it('releases the payload of a discarded item', async () => {
  discardItem(kind, await enqueueRefusedText('photo'));

  await expect.poll(() => kind.releasePayload.mock.calls, POLL_OPTIONS).toEqual([['photo']]);
});
