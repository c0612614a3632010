import type { Unsubscribe } from '../../platform/device';
import { callApi } from '../api/apiClient';
import { getErrorCode } from '../api/requestError';
import { discardLocalFile, findLocalFiles } from '../media/localFiles';
import { subscribeToServerEvent } from '../realtime/serverEvents';
import { isReportDraftExpired } from '../social/reports';
import { combineSubscriptions } from '../subscriptions';
import { saveDraft, useDraftStore } from './drafts';

/** The API collection that holds the subject of a draft named `<kind>/<subject id>`. */
const COLLECTION_BY_DRAFT_KIND = new Map([
  ['comment', 'posts'],
  ['quote', 'posts'],
  ['message', 'conversations'],
  ['voiceNote', 'conversations'],
]);

async function isDraftOrphaned(draftName: string, draft: unknown): Promise<boolean> {
  const [kind = '', subjectId] = draftName.split('/');
  // No route reads one comment, message or status, so a report note is deleted by its age.
  if (kind === 'report') return isReportDraftExpired(draft);
  const collection = COLLECTION_BY_DRAFT_KIND.get(kind);
  if (!collection) return false;
  return callApi({ url: `/${collection}/${subjectId}` }).then(
    () => false,
    (error: unknown) => ['not_found', 'post_unavailable'].includes(getErrorCode(error)),
  );
}

/** Deletes each draft, with its files, whose post or chat the member can no longer open. `subjectId` checks only one. */
export async function deleteOrphanedDrafts(subjectId = ''): Promise<void> {
  for (const [name, draft] of Object.entries(useDraftStore.getState())) {
    if (draft === undefined || !name.endsWith(subjectId) || !(await isDraftOrphaned(name, draft))) continue;
    findLocalFiles(useDraftStore.getState()[name]).forEach(discardLocalFile);
    saveDraft(name, undefined);
  }
}

export function startOrphanedDraftDeletion(): Unsubscribe {
  return combineSubscriptions([
    subscribeToServerEvent('ready', () => deleteOrphanedDrafts()),
    subscribeToServerEvent('conversation.changed', ({ conversationId }) =>
      deleteOrphanedDrafts(conversationId),
    ),
  ]);
}
