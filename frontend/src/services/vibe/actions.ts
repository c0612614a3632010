import { MINUTE_MS, SECOND_MS } from '@saanjh/contracts/durations';
import {
  vibeActionSchema,
  type ActionEdit,
  type Recipient,
  type VibeAction,
} from '@saanjh/contracts/vibe/actions';
import type { AxiosRequestConfig } from 'axios';
import type { Unsubscribe } from '../../platform/device';
import { callApi } from '../api/apiClient';
import { refreshPosts } from '../posts/postCache';
import { cacheAction, refreshMessages } from './vibeQueries';

// A confirmed image is drawn before the server responds.
const CONFIRM_TIMEOUT_MS = 3 * MINUTE_MS;
const EXECUTION_POLL_INTERVAL_MS = 5 * SECOND_MS;

/** An action as the member sees it. Every request names its revision. */
export interface ActionInThread {
  threadId: string;
  action: VibeAction;
}

export type ActionChanges = Omit<ActionEdit, 'revision'>;

async function sendActionRequest(threadId: string, config: AxiosRequestConfig): Promise<VibeAction> {
  try {
    const action = await callApi(config, vibeActionSchema);
    cacheAction(threadId, action);
    if (action.postId) refreshPosts();
    return action;
  } catch (error) {
    // The card may have changed on another phone, or only the response may have been lost.
    refreshMessages(threadId);
    throw error;
  }
}

/** Never queued: offline, it fails at once. */
export function confirmAction({ threadId, action: { id, revision } }: ActionInThread): Promise<VibeAction> {
  return sendActionRequest(threadId, {
    method: 'post',
    url: `/actions/${id}/confirm`,
    data: { revision },
    timeout: CONFIRM_TIMEOUT_MS,
  });
}

export function cancelAction({ threadId, action }: ActionInThread): Promise<VibeAction> {
  return sendActionRequest(threadId, { method: 'post', url: `/actions/${action.id}/cancel` });
}

export function editAction(
  { threadId, action: { id, revision } }: ActionInThread,
  changes: ActionChanges,
): Promise<VibeAction> {
  return sendActionRequest(threadId, {
    method: 'patch',
    url: `/actions/${id}`,
    data: { ...changes, revision },
  });
}

/** No event ends a confirm whose process was killed, so its outcome has to be fetched. */
export function startOutcomePolling(threadId: string): Unsubscribe {
  const timer = setInterval(() => refreshMessages(threadId), EXECUTION_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function hasActionEnded({ state }: VibeAction): boolean {
  return state === 'executed' || state === 'cancelled';
}

export function getRecipients({ payload }: VibeAction): Recipient[] {
  return 'recipients' in payload ? payload.recipients : [];
}

export function getActionText({ payload }: VibeAction): string {
  return 'prompt' in payload ? payload.prompt : payload.text;
}
