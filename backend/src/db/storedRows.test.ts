import { readFile } from 'node:fs/promises';
import type { VibeThread } from '@saanjh/contracts/vibe/threads';
import { describe, expect, it } from 'vitest';
import {
  FIXTURE_DIRECTORY,
  loadDatabaseFixture,
  type DatabaseFixture,
} from '../../dev/testing/databaseFixture';
import { startTestBackend } from '../../dev/testing/testBackend';
import { TEST_PIN } from '../../dev/testing/testLock';
import { fetchThreadMessages } from '../../dev/testing/testVibe';

const fixture: DatabaseFixture = JSON.parse(
  await readFile(new URL('042_letters.json', FIXTURE_DIRECTORY), 'utf8'),
);
const backend = await startTestBackend({
  prepareDatabase: (databaseUrl) => loadDatabaseFixture(databaseUrl, fixture),
});
const user = await backend.createUser({ handle: fixture.handle });
backend.context.settings.staffUserIds.push(user.id);

describe(`rows stored at migration ${fixture.migrationName}, in envelope version 1`, () => {
  it.each([
    ['/journal/entries', 'I walked by the lake.'],
    ['/journal/entries', '"mood":4'],
    ['/journal/recaps', 'You walked by the lake.'],
    ['/vibe/memories', 'vegetarian'],
    ['/stories', 'Once, a kite flew away.'],
    ['/bookmarks', '#chai or coffee?'],
    ['/conversations', '"body":"Hello"'],
    ['/communities', 'Lake walkers'],
    ['/staff/reports', '"reason":"spam"'],
  ])('answer %s with %s', async (path, expectedText) => {
    expect((await user.get(path)).text).toContain(expectedText);
  });

  it('open as Vibe messages, with their sources and cards', async () => {
    const threads: VibeThread[] = (await user.get('/vibe/threads')).body.items;

    const messages = (await Promise.all(threads.map(({ id }) => fetchThreadMessages(user, id)))).flat();

    expect(messages).toContainEqual(
      expect.objectContaining({ sources: [expect.objectContaining({ kind: 'journal' })] }),
    );
    expect(messages).toContainEqual(
      expect.objectContaining({ action: expect.objectContaining({ type: 'message' }) }),
    );
  });

  it('accept the PIN', async () => {
    const { body } = await user.post('/lock/checks', { pin: TEST_PIN });

    expect(body).toMatchObject({ isAccepted: true, lock: { resetAt: null } });
  });
});
