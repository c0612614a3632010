import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { DAY_MS } from '@saanjh/contracts/durations';
import { getMonth } from '@saanjh/contracts/journal/calendarDays';
import { Router } from 'express';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import {
  getJournalChanges,
  listJournalRecaps,
  saveJournalMessage,
} from '../../../../dev/testing/testJournal';
import type { TestUser } from '../../../../dev/testing/testUser';
import { journalModule } from '../../../modules/journal.module';

interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  pattern: string;
}

const backend = await startTestBackend();
const router = Router();
for (const registerRoutes of journalModule.routeGroups) registerRoutes(router, backend.context);
const routes = router.stack.map(
  ({ route }) => ({ method: route?.stack[0]?.method, pattern: route?.path }) as Route,
);

const [owner, otherUser] = await Promise.all([backend.createUser(), backend.createUser()]);
const [erasureId, moodWriteId] = [randomUUID(), randomUUID()];
await owner.put(`/journal/erasures/${erasureId}`);
const message = await saveJournalMessage(owner);
const { localDate, writtenAt } = message;
// One body that is valid for every route.
const body = { ...message, mood: 3, chosenAt: writtenAt, editedAt: writtenAt, aiEnabled: false };
await owner.put(`/journal/moods/${moodWriteId}`, body);
await backend.advanceTime(8 * DAY_MS);

const ownerIdsByResource: Record<string, string | undefined> = {
  messages: message.id,
  entries: message.entryId,
  moods: moodWriteId,
  erasures: erasureId,
  recaps: (await listJournalRecaps(owner))[0]?.id,
};

function createPath(pattern: string): string {
  const [, , resource = ''] = pattern.split('/');
  const path = pattern
    .replace(':id', String(ownerIdsByResource[resource]))
    .replace(':localDate', localDate)
    .replace(':month', getMonth(localDate));
  return `${path}?today=${localDate}&writtenUntil=${writtenAt}`;
}

function sendRequest(user: TestUser, { method, pattern }: Route): supertest.Test {
  return user[method](createPath(pattern), method === 'get' ? undefined : body);
}

describe('every journal route', () => {
  it.each(routes)('$method $pattern returns 401 without a token', async ({ method, pattern }) => {
    expect((await supertest(backend.apiUrl)[method](createPath(pattern))).status).toBe(401);
  });
});

describe('a journal route that takes an id', () => {
  it.each(routes.filter(({ pattern }) => pattern.includes(':id')))(
    '$method $pattern returns 403 to another user',
    async (route) => {
      expect((await sendRequest(otherUser, route)).status).toBe(403);
    },
  );
});

describe('a journal route that takes no id', () => {
  const callerRoutes = routes.filter(({ pattern }) => !pattern.includes(':id'));

  it.each(callerRoutes.filter(({ method }) => method === 'get'))(
    '$method $pattern returns nothing of the owner to another user',
    async (route) => {
      const response = await sendRequest(otherUser, route).expect(200);

      expect(response.text).not.toMatch(new RegExp(`${localDate}|"longestDays":1`));
    },
  );

  it.each(callerRoutes.filter(({ method }) => method !== 'get'))(
    '$method $pattern by another user changes nothing of the owner',
    async (route) => {
      const expectedJournal = await getJournalChanges(owner);

      await sendRequest(otherUser, route).expect(200);

      expect(await getJournalChanges(owner)).toEqual(expectedJournal);
    },
  );
});

describe('the journal tables', () => {
  const TABLE_REFERENCE =
    /'journals'|'journal(Entries|Messages|Moods|Recap\w+|AccessRecords)\b|\bjournal_(entries|messages|moods|recap\w+|access_records)\b/;
  const ALLOWED_PATH = /^(services.journal|db.tables)\b|\.test\.ts$/;

  it('are named only inside services/journal', async () => {
    const sourceDirectory = new URL('../../../', import.meta.url);
    const paths = (await readdir(sourceDirectory, { recursive: true })).filter(
      (path) => path.endsWith('.ts') && !ALLOWED_PATH.test(path),
    );

    const sources = await Promise.all(paths.map((path) => readFile(new URL(path, sourceDirectory), 'utf8')));

    expect(paths.filter((_path, index) => TABLE_REFERENCE.test(sources[index] ?? ''))).toEqual([]);
  });
});
