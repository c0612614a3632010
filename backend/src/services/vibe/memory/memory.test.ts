import { memoryPageSchema } from '@saanjh/contracts/vibe/memories';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../../dev/testing/testBackend';
import type { TestUser } from '../../../../dev/testing/testUser';
import { askVibe, listModelRequests } from '../../../../dev/testing/testVibe';
import { DRAFT_SCHEMA_NAME } from '../prompts/draftAction.prompt';
import { MEMORY_SCHEMA_NAME } from '../prompts/extractMemories.prompt';
import { QUERY_SCHEMA_NAME } from '../prompts/writeQueries.prompt';

const backend = await startTestBackend();
const { state } = backend.fakes;

async function setUpMemory() {
  const user = await backend.createUser();
  await user.patch('/me', { memoryEnabled: true });
  const answer = await askVibe(user, 'I live in Nashik.');
  state.requests = [];
  return { user, answer };
}

async function fetchMemoryTexts(user: TestUser): Promise<string[]> {
  return memoryPageSchema.parse((await user.get('/vibe/memories')).body).items.map(({ text }) => text);
}

describe('with memory off', () => {
  it('writes nothing for a new account', async () => {
    const user = await backend.createUser();

    await askVibe(user, 'I live in Nashik.');

    expect(await fetchMemoryTexts(user)).toEqual([]);
  });

  it('sends no earlier item to the model', async () => {
    const { user } = await setUpMemory();
    await user.patch('/me', { memoryEnabled: false });

    await askVibe(user, 'Where do I live?');

    expect(JSON.stringify(state.requests)).not.toContain('Nashik');
  });
});

describe('with memory on', () => {
  it('shows what it saved on the answer', async () => {
    const { answer } = await setUpMemory();

    expect(answer.savedMemories).toMatchObject([{ text: 'Lives in Nashik' }]);
  });

  it('uses a fact in another thread', async () => {
    const { user } = await setUpMemory();

    expect((await askVibe(user, 'Where do I live?')).content).toContain('Nashik');
  });

  it('keeps a repeated fact once', async () => {
    const { user } = await setUpMemory();

    expect((await askVibe(user, 'I live in Nashik!')).savedMemories).toEqual([]);
  });

  it('replaces a fact that is no longer true', async () => {
    const { user } = await setUpMemory();

    await askVibe(user, 'I moved to Kochi.');

    expect(await fetchMemoryTexts(user)).toEqual(['Lives in Kochi']);
  });

  it.each([
    ['When is Pongal?', QUERY_SCHEMA_NAME],
    ['Post that I ran today', DRAFT_SCHEMA_NAME],
  ])('keeps memories out of the call that turns %j into a %s', async (text, schemaName) => {
    const { user } = await setUpMemory();

    await askVibe(user, text);

    expect(JSON.stringify(listModelRequests(backend, schemaName)[0].messages)).not.toContain('Nashik');
  });

  it('completes the answer when extraction fails', async () => {
    const { user } = await setUpMemory();
    state.nextModelObjects[MEMORY_SCHEMA_NAME] = { facts: 'invalid' };

    expect(await askVibe(user, 'I like mangoes.')).toMatchObject({ state: 'complete', savedMemories: [] });
  });
});

describe('deleting', () => {
  it('removes an item from the list and from its answer', async () => {
    const { user, answer } = await setUpMemory();

    await user.delete(`/vibe/memories/${answer.savedMemories[0].id}`).expect(204);

    expect(await fetchMemoryTexts(user)).toEqual([]);
    expect((await user.get(`/vibe/answers/${answer.id}`)).body.savedMemories).toEqual([]);
  });

  it('clears only the items of the caller', async () => {
    const { user } = await setUpMemory();
    const { user: otherUser } = await setUpMemory();

    await user.delete('/vibe/memories').expect(204);

    expect([await fetchMemoryTexts(user), await fetchMemoryTexts(otherUser)]).toEqual([
      [],
      ['Lives in Nashik'],
    ]);
  });

  it('leaves the item of another user', async () => {
    const { user, answer } = await setUpMemory();

    await (await backend.createUser()).delete(`/vibe/memories/${answer.savedMemories[0].id}`);

    expect(await fetchMemoryTexts(user)).toEqual(['Lives in Nashik']);
  });
});
