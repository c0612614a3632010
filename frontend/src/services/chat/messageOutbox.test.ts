import { beforeEach, expect, it, vi } from 'vitest';
import { useSessionStore, type Session } from '../../store/session';
import { callApi } from '../api/apiClient';
import { uploadFile } from '../media/uploads';
import { useOutboxStore } from '../outbox/outboxItem';
import { unloadOutbox } from '../outbox/outboxStorage';
import { MESSAGE_OUTBOX_KIND, type RoomMessage } from './messageOutbox';

vi.mock('../api/apiClient');
vi.mock('../media/uploads');
vi.mock('./conversationCache');

const PHOTO_ITEM = {
  id: 'message',
  payload: { conversationId: 'conversation', content: { kind: 'image' } },
} as NonNullable<RoomMessage['outboxItem']>;

function deleteQueuedMessages(): void {
  useOutboxStore.setState({ items: [] });
}

beforeEach(() => {
  vi.resetAllMocks();
  useSessionStore.setState({ session: { userId: 'user' } as Session });
  useOutboxStore.setState({ items: [PHOTO_ITEM] });
});

it('does not send a photo that was deleted during its upload', async () => {
  vi.mocked(uploadFile).mockImplementation(async () => {
    deleteQueuedMessages();
    return 'media-key';
  });

  await MESSAGE_OUTBOX_KIND.sendItem(PHOTO_ITEM, vi.fn());

  expect(callApi).not.toHaveBeenCalled();
});

it('deletes from the server a message that was deleted during its request', async () => {
  vi.mocked(callApi).mockImplementationOnce(async () => deleteQueuedMessages());

  await MESSAGE_OUTBOX_KIND.sendItem(PHOTO_ITEM, vi.fn());

  expect(callApi).toHaveBeenLastCalledWith({ method: 'delete', url: '/messages/message' });
});

it('keeps a message when the session ends during its request', async () => {
  vi.mocked(callApi).mockImplementationOnce(async () => {
    useSessionStore.setState({ session: null });
    unloadOutbox();
  });

  await MESSAGE_OUTBOX_KIND.sendItem(PHOTO_ITEM, vi.fn());

  expect(callApi).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ method: 'post' }),
    expect.anything(),
  );
});
