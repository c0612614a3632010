import { DAY_MS } from '@saanjh/contracts/durations';
import { beforeEach, expect, it, vi } from 'vitest';
import { installTestPlatform } from '../../../dev/testing/testPlatform';
import { getSession, useSessionStore } from '../../store/session';
import { callApi } from '../api/apiClient';
import { RequestError } from '../api/requestError';
import { saveDraft, unloadDrafts } from './drafts';
import { openEncryptedStore } from './encryptedStore';
import { deleteOrphanedDrafts } from './orphanedDrafts';

vi.mock('../api/apiClient');

const deleteFile = vi.fn(() => Promise.resolve());

async function listStoredDraftNames(): Promise<string[]> {
  return [...(await getSession().store.listItems('draft/')).keys()];
}

beforeEach(async () => {
  installTestPlatform({ files: { deleteFile, getUri: vi.fn(), readBytes: vi.fn() } });
  useSessionStore.setState({ session: { userId: 'user', store: await openEncryptedStore('user') } });
  unloadDrafts();
});

it.each([
  ['comment/1', '/posts/1', 'post_unavailable'],
  ['quote/1', '/posts/1', 'post_unavailable'],
  ['message/1', '/conversations/1', 'not_found'],
] as const)('deletes the draft %s when %s answers %s', async (draftName, url, errorCode) => {
  saveDraft(draftName, 'Hello');
  saveDraft('post', 'Hello');
  vi.mocked(callApi).mockRejectedValue(new RequestError(errorCode, 404));

  await deleteOrphanedDrafts();

  expect(callApi).toHaveBeenLastCalledWith({ url });
  expect(await listStoredDraftNames()).toEqual(['post']);
});

it('deletes the recording of a voice note draft', async () => {
  const recording = { fileName: 'note.m4a', contentType: 'audio/mp4', byteLength: 1 };
  saveDraft('voiceNote/1', { recording });
  vi.mocked(callApi).mockRejectedValue(new RequestError('not_found', 404));

  await deleteOrphanedDrafts();

  expect(deleteFile).toHaveBeenCalledWith(recording);
});

it.each([new RequestError('unreachable'), new RequestError('service_unavailable', 404)])(
  'keeps a draft when the request fails with $code',
  async (error) => {
    saveDraft('message/1', 'Hello');
    vi.mocked(callApi).mockRejectedValue(error);

    await deleteOrphanedDrafts();

    expect(await listStoredDraftNames()).toEqual(['message/1']);
  },
);

it('deletes a report note a week after its last edit', async () => {
  saveDraft('report/1', { note: 'Older', editedAtMs: Date.now() - 8 * DAY_MS });
  saveDraft('report/2', { note: 'Newer', editedAtMs: Date.now() - 6 * DAY_MS });

  await deleteOrphanedDrafts();

  expect(await listStoredDraftNames()).toEqual(['report/2']);
});
