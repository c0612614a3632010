import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@saanjh/contracts/durations';
import type { RecapWeek } from '@saanjh/contracts/journal/recaps';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import {
  getJournalChanges,
  listJournalRecaps,
  saveJournalMessage,
  type TestJournalMessage,
} from '../../../../dev/testing/testJournal';
import type { TestUser } from '../../../../dev/testing/testUser';
import { listModelRequests } from '../../../../dev/testing/testVibe';
import { listStoredKeys } from '../../../../dev/testing/userData';
import { MAX_RECAP_RETRY_COUNT } from './recapAttempt.service';
import { writeDueRecaps } from './recapJob.service';

const WEDNESDAY_EVENING = '2099-01-07T20:00:00+05:30';
const SUNDAY_DUE_TIME = new Date('2099-01-11T06:00:00+05:30');
const MONDAY_DUE_TIME = new Date('2099-01-12T06:00:00+05:30');

const backend = await startTestBackend();
let user: TestUser;
let message: TestJournalMessage;

beforeEach(async () => {
  user = await backend.createUser({ timeZone: 'Asia/Calcutta' });
  message = await writeAt(WEDNESDAY_EVENING, 'I saw pelicans.');
});

// A week that one test leaves due would reach the model during the next.
afterEach(() => eraseJournal());

function writeAt(writtenAt: string, text: string): Promise<TestJournalMessage> {
  backend.clock.setCurrentTime(new Date(writtenAt));
  return saveJournalMessage(user, { text, writtenAt });
}

async function eraseJournal(): Promise<void> {
  await user.put(`/journal/erasures/${randomUUID()}`);
}

async function getRecapWeek(): Promise<RecapWeek | undefined> {
  return (await getJournalChanges(user)).recapWeeks[0];
}

function countModelRequests(): number {
  return listModelRequests(backend).length;
}

async function failAttempts(retryCount: number): Promise<void> {
  backend.fakes.state.faults.model = 'invalid_json';
  await backend.setCurrentTime(SUNDAY_DUE_TIME);
  for (let index = 0; index < retryCount; index += 1) await backend.advanceTime(HOUR_MS);
  backend.fakes.state.faults = {};
}

describe('recap schedule', () => {
  it('writes nothing before 06:00 on Sunday', async () => {
    await backend.setCurrentTime(new Date(SUNDAY_DUE_TIME.getTime() - MINUTE_MS));

    expect(await listJournalRecaps(user)).toEqual([]);
  });

  it('writes points that name their day at 06:00 on Sunday', async () => {
    await backend.setCurrentTime(SUNDAY_DUE_TIME);

    expect(await listJournalRecaps(user)).toMatchObject([
      { weekStart: '2099-01-05', points: [{ localDate: '2099-01-07', text: 'You saw pelicans.' }] },
    ]);
  });

  it('follows the time zone that the account has on Sunday', async () => {
    await user.patch('/me', { timeZone: 'America/Los_Angeles' });

    await backend.setCurrentTime(new Date('2099-01-11T05:59:00-08:00'));

    expect(await listJournalRecaps(user)).toEqual([]);
  });

  it('rewrites the recap at the next 06:00 after a later entry', async () => {
    await backend.setCurrentTime(SUNDAY_DUE_TIME);
    await writeAt('2099-01-11T21:00:00+05:30', 'I made rasam.');

    await backend.setCurrentTime(MONDAY_DUE_TIME);

    expect(await listJournalRecaps(user)).toMatchObject([{ text: 'You saw pelicans. You made rasam.' }]);
  });

  it('fills in a missing recap for the week before', async () => {
    await saveJournalMessage(user, { writtenAt: '2099-01-02T20:00:00+05:30' });

    await backend.setCurrentTime(new Date('2099-01-08T06:00:00+05:30'));

    expect(await listJournalRecaps(user)).toMatchObject([{ weekStart: '2098-12-29' }]);
  });

  it('calls the model once when several workers run', async () => {
    backend.clock.setCurrentTime(SUNDAY_DUE_TIME);

    await Promise.all([
      writeDueRecaps(backend.context),
      writeDueRecaps(backend.context),
      backend.advanceTime(0),
    ]);

    expect(countModelRequests()).toBe(1);
  });

  it('never reads a week that fell due while recaps were off', async () => {
    await user.patch('/journal/settings', { aiEnabled: false });
    await backend.setCurrentTime(SUNDAY_DUE_TIME);

    await user.patch('/journal/settings', { aiEnabled: true });
    await backend.setCurrentTime(MONDAY_DUE_TIME);

    expect(countModelRequests()).toBe(0);
  });
});

describe('recap failures', () => {
  it('retries hourly six times, then fails', async () => {
    await failAttempts(MAX_RECAP_RETRY_COUNT + 2);

    expect([countModelRequests(), (await getRecapWeek())?.status]).toEqual([7, 'failed']);
  });

  it('writes a failed recap on request', async () => {
    await failAttempts(MAX_RECAP_RETRY_COUNT);

    await user.post(`/journal/recaps/${(await getRecapWeek())?.id}/retry`).expect(200);
    await backend.context.backgroundTasks.waitUntilIdle();

    expect(await listJournalRecaps(user)).toHaveLength(1);
  });

  it('publishes the text when the cover fails', async () => {
    backend.fakes.state.faults.images = 'unavailable';

    await backend.setCurrentTime(SUNDAY_DUE_TIME);

    expect(await listJournalRecaps(user)).toMatchObject([{ text: 'You saw pelicans.', coverKey: null }]);
  });

  it('retries only the cover an hour later', async () => {
    backend.fakes.state.faults.images = 'unavailable';
    await backend.setCurrentTime(SUNDAY_DUE_TIME);
    Object.assign(backend.fakes.state, { faults: {}, requests: [] });

    await backend.advanceTime(HOUR_MS);

    expect(backend.fakes.state.requests.map(({ service }) => service)).toEqual(['images']);
  });
});

describe('a written recap', () => {
  beforeEach(() => backend.setCurrentTime(SUNDAY_DUE_TIME));

  function editMessage(text: string): PromiseLike<unknown> {
    return user.patch(`/journal/messages/${message.id}`, { text, editedAt: SUNDAY_DUE_TIME });
  }

  it('serves its cover as a JPEG', async () => {
    const response = await user.get(`/journal/recaps/${(await getRecapWeek())?.id}/cover`);

    expect((await sharp(response.body).metadata()).format).toBe('jpeg');
  });

  it('is discarded as soon as its text is edited', async () => {
    backend.fakes.state.faults.model = 'unavailable';

    await editMessage('I saw herons.');

    expect(await getRecapWeek()).toMatchObject({ status: 'writing', recap: null });
  });

  it('is written again from the edited text', async () => {
    await editMessage('I saw herons.');

    await backend.advanceTime(MINUTE_MS);

    expect(await listJournalRecaps(user)).toMatchObject([{ text: 'You saw herons.' }]);
  });

  it('is removed with the last message of its week', async () => {
    await user.delete(`/journal/messages/${message.id}`);

    expect(await getRecapWeek()).toMatchObject({ status: 'none', recap: null });
  });

  it('loses its cover object after a failed deletion', async () => {
    const { storage } = backend.context.integrations;
    vi.spyOn(storage, 'deleteObjects').mockRejectedValueOnce(new Error('injected fault'));
    await eraseJournal();
    await backend.context.backgroundTasks.waitUntilIdle();

    await backend.advanceTime(MINUTE_MS);

    expect(await listStoredKeys(backend, user.id)).toEqual([]);
  });

  it('loses its cover object when the journal is erased', async () => {
    await eraseJournal();
    await backend.context.backgroundTasks.waitUntilIdle();

    expect(await listStoredKeys(backend, user.id)).toEqual([]);
  });
});
