import { beforeEach, describe, expect, it, vi } from 'vitest';
import JOURNAL_EXPORT from '../../../dev/fixtures/journalExportV1.json';
import STORED_ITEMS from '../../../dev/fixtures/storedItemsV1.json';
import { installTestPlatform } from '../../../dev/testing/testPlatform';
import { storyDraftSchema } from '../../screens/studio/storyDraft';
import { useDeviceStatus } from '../../store/deviceStatus';
import { queryClient } from '../api/queryClient';
import { letterDraftSchema } from '../chat/letterDraft';
import { MESSAGE_OUTBOX_KIND, voiceDraftSchema } from '../chat/messageOutbox';
import { loadCopy } from '../journal/journalCopy';
import { exportJournal } from '../journal/journalExport';
import { JOURNAL_OUTBOX_KIND } from '../journal/journalOutbox';
import { startJournalView } from '../journal/journalStore';
import { useJournalSyncStore } from '../journal/journalSync';
import { getOutboxItems, loadOutbox, unloadOutbox } from '../outbox/outboxStorage';
import { COMMENT_OUTBOX_KIND } from '../posts/comments';
import { postDraftSchema } from '../posts/postDraft';
import { POST_OUTBOX_KIND } from '../posts/postOutbox';
import { POST_TOGGLE_OUTBOX_KIND } from '../posts/postToggles';
import { statusDraftSchema } from '../statuses/statusDraft';
import { actionFormSchema } from '../vibe/actionForm';
import { loadDrafts, useDraftStore } from './drafts';
import { openEncryptedStore, type EncryptedStore } from './encryptedStore';
import { restoreQueries } from './queryPersistence';

it('decrypts a stored value of format 1', async () => {
  const { secrets, storedItems } = installTestPlatform();
  secrets.set('storage-key.user', 'q65mBIj1kSVCEW72KjyzX55YQmw1hAh34Cz+BYZdla8=');
  storedItems.set('account/user/draft/note', '1:9BmDNA/vQu7VD3jmrU2kmo5P15pBiArixYTG8EIpo4p7i7IBY0Bqmhjw');

  expect(await (await openEncryptedStore('user')).getItem('draft/note')).toBe('साँझ');
});

describe('items stored by version 1', () => {
  const shareTextFile = vi.fn();
  let store: EncryptedStore;

  beforeEach(async () => {
    installTestPlatform({
      sharing: { shareTextFile },
      clock: { getCurrentTime: () => new Date(JOURNAL_EXPORT.exportedAt) },
    });
    store = await openEncryptedStore('user');
    await store.setItems(Object.entries(STORED_ITEMS));
    unloadOutbox();
  });

  it.each([
    JOURNAL_OUTBOX_KIND,
    MESSAGE_OUTBOX_KIND,
    POST_OUTBOX_KIND,
    COMMENT_OUTBOX_KIND,
    POST_TOGGLE_OUTBOX_KIND,
  ])('open as outbox items of kind $name', async ({ name, payloadSchema }) => {
    await loadOutbox(store);

    const payloads = getOutboxItems()
      .filter(({ kindName }) => kindName === name)
      .map(({ payload }) => payload);
    expect(payloadSchema.array().min(1).parse(payloads)).toEqual(payloads);
  });

  it.each([
    ['post', postDraftSchema],
    ['status', statusDraftSchema],
    ['story', storyDraftSchema],
    ['letter/', letterDraftSchema],
    ['voiceNote/', voiceDraftSchema],
    ['vibe/action/', actionFormSchema],
  ])('open as the draft %s', async (namePrefix, schema) => {
    await loadDrafts(store);

    const [, draft] =
      Object.entries(useDraftStore.getState()).find(([name]) => name.startsWith(namePrefix)) ?? [];
    expect(schema.parse(draft)).toEqual(draft);
  });

  it('fill the query cache', async () => {
    const { queryKey, data } = STORED_ITEMS['query/digest'];

    await restoreQueries(store);

    expect(queryClient.getQueryData(queryKey)).toEqual(data);
  });

  it('open as the journal copy', async () => {
    expect([...(await loadCopy(store)).entriesByDate.values()]).toMatchObject(JOURNAL_EXPORT.entries);
  });

  it('export as the JSON file of version 1', async ({ onTestFinished }) => {
    useDeviceStatus.setState({ isOnline: false });
    useJournalSyncStore.setState({ copy: await loadCopy(store) });
    onTestFinished(startJournalView());

    await exportJournal('json', vi.fn());

    expect(JSON.parse(shareTextFile.mock.calls[0][0].content)).toEqual(JOURNAL_EXPORT);
  });
});
