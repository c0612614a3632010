import { closeDialog } from '../../store/dialogs';
import { useSessionStore, type Session } from '../../store/session';
import { hideToast } from '../../store/toasts';
import type { LocalFile } from '../../platform/files';
import { getPlatform } from '../../platform/platformServices';
import { activateCredentials, deleteCredentials, type Credentials } from '../api/credentials';
import { queryClient } from '../api/queryClient';
import { reportUnexpectedError } from '../errorReports';
import { discardLocalFile, findLocalFiles } from '../media/localFiles';
import { startOutboxSender, type OutboxSender } from '../outbox/outboxSender';
import { getOutboxItems, loadOutbox, unloadOutbox } from '../outbox/outboxStorage';
import { subscribeToServerEvent } from '../realtime/serverEvents';
import { loadDrafts, unloadDrafts, useDraftStore } from '../storage/drafts';
import { openEncryptedStore, type EncryptedStore } from '../storage/encryptedStore';
import { startOrphanedDraftDeletion } from '../storage/orphanedDrafts';
import { restoreQueries, startQueryPersistence } from '../storage/queryPersistence';
import { combineSubscriptions } from '../subscriptions';
import type { Unsubscribe } from '../../platform/device';
import type { OutboxKind } from '../outbox/outboxItem';
import { startSocket } from '../realtime/socket';

/** `expired` keeps the account's outbox, drafts and key on the phone until it returns; `signed_out` erases them. */
export type SessionEndReason = 'expired' | 'signed_out';

let stopQueryPersistence: Unsubscribe | undefined;
let outboxSender: OutboxSender | undefined;
let previousCleanup: Promise<void> = Promise.resolve();

/** Loads the account's data from the phone, with no network request, and then shows the signed-in app. */
export async function openSession(credentials: Credentials): Promise<void> {
  await previousCleanup;
  const store = await openEncryptedStore(credentials.userId);
  await Promise.all([restoreQueries(store), loadDrafts(store), loadOutbox(store)]);
  stopQueryPersistence = startQueryPersistence(store);
  activateCredentials(credentials, () => void closeSession('expired'));
  useSessionStore.setState({ session: { userId: credentials.userId, store }, hasExpired: false });
}

/** Opens the socket and sends the outbox. Call it once the account has a profile. */
export function startSessionTraffic(store: EncryptedStore, outboxKinds: OutboxKind[]): Unsubscribe {
  const sender = startOutboxSender(store, outboxKinds);
  outboxSender = sender;
  return combineSubscriptions([
    () => void sender.stop(),
    startOrphanedDraftDeletion(),
    startSocket(),
    // The server is reachable again, so screens that show an error recover with no tap.
    subscribeToServerEvent('ready', () =>
      queryClient.invalidateQueries({ predicate: (query) => query.state.status === 'error' }),
    ),
  ]);
}

async function eraseAccountData({ userId, store }: Session, unsentFiles: LocalFile[]): Promise<void> {
  await store.erase();
  unsentFiles.forEach(discardLocalFile);
  await getPlatform().biometrics.removeEnrollment(userId).catch(reportUnexpectedError);
}

async function cleanUpSession(session: Session, reason: SessionEndReason): Promise<void> {
  // Read before the first await, while the drafts and the outbox are still loaded.
  const unsentFiles = findLocalFiles([useDraftStore.getState(), getOutboxItems()]);
  await Promise.all([outboxSender?.stop(), deleteCredentials()]);
  if (reason === 'signed_out') await eraseAccountData(session, unsentFiles);
  await getPlatform().localNotifications.cancelAllNotifications();
}

export function closeSession(reason: SessionEndReason): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return previousCleanup;
  stopQueryPersistence?.();
  previousCleanup = cleanUpSession(session, reason).catch(reportUnexpectedError);
  useSessionStore.setState({ session: null, hasExpired: reason === 'expired' });
  queryClient.clear();
  unloadDrafts();
  unloadOutbox();
  closeDialog();
  hideToast();
  return previousCleanup;
}
