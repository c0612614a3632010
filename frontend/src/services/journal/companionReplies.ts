import type { JournalMessage } from '@saanjh/contracts/journal/entries';
import { textStreamEventSchema } from '@saanjh/contracts/textStream';
import { create } from 'zustand';
import type { Unsubscribe } from '../../platform/device';
import { readEventStream } from '../api/eventStream';
import { reportUnexpectedError } from '../errorReports';
import { subscribeToServerEvent } from '../realtime/serverEvents';
import { combineSubscriptions } from '../subscriptions';
import { useJournalStore } from './journalStore';
import { syncJournal } from './journalSync';

/** A reply that this run of the app has requested. Once it is `done`, the entry holds the stored reply. */
export interface LiveReply {
  localDate: string;
  status: 'streaming' | 'done' | 'blocked' | 'failed';
  text: string;
}

export const useLiveReplyStore = create<Record<string, LiveReply>>(() => ({}));

let sessionController = new AbortController();

/** Includes the time of the last edit, because an edited message is answered again. */
export function getReplyKey({ id, editedAt }: JournalMessage): string {
  return `${id}/${editedAt}`;
}

async function streamReply(localDate: string, message: JournalMessage): Promise<void> {
  const { signal } = sessionController;
  let text = '';
  let finalStatus: LiveReply['status'] | undefined;

  function publishReply(status: LiveReply['status']): void {
    if (!signal.aborted) useLiveReplyStore.setState({ [getReplyKey(message)]: { localDate, status, text } });
  }

  publishReply('streaming');
  try {
    await readEventStream({
      url: `/journal/messages/${message.id}/reply`,
      body: {},
      eventSchema: textStreamEventSchema,
      signal,
      onEvent({ event, data }) {
        if (event === 'token') text += data.text;
        if (event === 'blocked' || event === 'done') finalStatus ??= event;
        publishReply('streaming');
      },
    });
    await syncJournal();
    publishReply(finalStatus ?? 'failed');
  } catch (error) {
    reportUnexpectedError(error);
    publishReply('failed');
  }
}

function hasUnsentWrite(localDate: string): boolean {
  const { outboxItems } = useJournalStore.getState();
  return outboxItems.some(
    ({ payload }) => payload.type === 'updateSettings' || payload.localDate === localDate,
  );
}

/** The last message of `localDate`, if it is the member's, replies are on, and the server has every earlier write. */
function findUnansweredMessage(localDate: string): JournalMessage | undefined {
  const { entriesByDate, settings } = useJournalStore.getState();
  const message = entriesByDate.get(localDate)?.messages.at(-1);
  const canReply = settings.aiEnabled && settings.hasSeenAiNotice && !hasUnsentWrite(localDate);
  return canReply && message?.role === 'member' ? message : undefined;
}

/** Does nothing when this run of the app has already asked for a reply to the same text. */
export function requestReply(localDate: string): void {
  const message = findUnansweredMessage(localDate);
  if (message && !useLiveReplyStore.getState()[getReplyKey(message)]) void streamReply(localDate, message);
}

export function retryFailedReply(localDate: string): void {
  const message = findUnansweredMessage(localDate);
  if (message && useLiveReplyStore.getState()[getReplyKey(message)]?.status === 'failed')
    void streamReply(localDate, message);
}

/** Asks for one reply for each day whose queued messages have all been saved, whichever screen is open. */
export function startCompanionReplies(): Unsubscribe {
  sessionController = new AbortController();
  const queuedDates = new Set<string>();

  function requestRepliesForSavedDays(): void {
    const writes = useJournalStore.getState().outboxItems.map((item) => item.payload);
    for (const write of writes) {
      if (write.type === 'saveMessage') queuedDates.add(write.localDate);
    }
    for (const localDate of queuedDates) {
      if (hasUnsentWrite(localDate)) continue;
      queuedDates.delete(localDate);
      requestReply(localDate);
    }
  }

  requestRepliesForSavedDays();
  return combineSubscriptions([
    useJournalStore.subscribe(requestRepliesForSavedDays),
    subscribeToServerEvent('ready', () =>
      Object.values(useLiveReplyStore.getState()).forEach(({ localDate }) => retryFailedReply(localDate)),
    ),
    () => {
      sessionController.abort();
      useLiveReplyStore.setState({}, true);
    },
  ]);
}
