import type { Photo } from '@saanjh/contracts/media/media';
import { describe, expect, it } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { createTestGroup, sendTestMessage } from '../../../dev/testing/testChats';
import { uploadTestPhoto } from '../../../dev/testing/testMedia';
import { createTestPost } from '../../../dev/testing/testPosts';
import { createTestPhotoStatus } from '../../../dev/testing/testStatuses';
import type { TestUser } from '../../../dev/testing/testUser';
import { messageReportTarget } from '../messages/messageReportTarget';
import { postReportTarget } from '../posts/postReportTarget';
import { statusReportTarget } from '../statuses/statusReportTarget';

const backend = await startTestBackend();

interface PhotoRecord {
  id: string;
  photo?: Photo | null;
}

async function createPost(author: TestUser, key: string): Promise<PhotoRecord> {
  const { id, photos } = await createTestPost(author, { photos: [{ key }] });
  return { id, photo: photos[0] };
}

function createStatus(author: TestUser, key: string): Promise<PhotoRecord> {
  return createTestPhotoStatus(author, { photo: { key } });
}

async function createMessage(author: TestUser, mediaKey: string): Promise<PhotoRecord> {
  const groupId = await createTestGroup(author, [await backend.createUser()]);
  return sendTestMessage(author, groupId, { kind: 'image', mediaKey });
}

function fetchHttpStatuses({ photo }: PhotoRecord): Promise<number[]> {
  return Promise.all([photo?.url, photo?.thumbnailUrl].map(async (url) => (await fetch(String(url))).status));
}

describe.each([
  { path: '/posts', createRecord: createPost, reportTarget: postReportTarget },
  { path: '/statuses', createRecord: createStatus, reportTarget: statusReportTarget },
  { path: '/messages', createRecord: createMessage, reportTarget: messageReportTarget },
])('at the next purge, the signed photo URLs of $path', ({ path, createRecord, reportTarget }) => {
  async function setUpRecord() {
    const author = await backend.createUser();
    const record = await createRecord(author, await uploadTestPhoto(author));
    expect(await fetchHttpStatuses(record)).toEqual([200, 200]);
    return { author, record };
  }

  it('answer 404 after its author deletes it', async () => {
    const { author, record } = await setUpRecord();

    await author.delete(`${path}/${record.id}`);
    await backend.advanceTime(1);

    expect(await fetchHttpStatuses(record)).toEqual([404, 404]);
  });

  it('answer 404 after a moderator hides it', async () => {
    const { record } = await setUpRecord();

    await reportTarget.hideContent(backend.context, record.id);
    await backend.advanceTime(1);

    expect(await fetchHttpStatuses(record)).toEqual([404, 404]);
  });

  it('answer 404 after its author deletes their account', async () => {
    const { author, record } = await setUpRecord();

    await author.delete('/me');
    await backend.advanceTime(1);

    expect(await fetchHttpStatuses(record)).toEqual([404, 404]);
  });
});
