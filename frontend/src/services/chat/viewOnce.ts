import type { Message } from '@saanjh/contracts/chat/messages';
import { MINUTE_MS } from '@saanjh/contracts/durations';
import { z } from 'zod';
import { callApi } from '../api/apiClient';
import { RequestError } from '../api/requestError';
import { reportUnexpectedError } from '../errorReports';
import { createId } from '../ids';
import { refreshConversation } from './conversationActions';

const GONE_STATUS = 410;

export interface ViewOncePhoto {
  message: Message;
  viewId: string;
  /** The photo exists only in this string, and is never written to disk. */
  dataUri: string;
}

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Uses no view, so it can be repeated after a failure. */
export async function downloadViewOncePhoto(message: Message): Promise<ViewOncePhoto> {
  try {
    const blob = await callApi(
      { url: `/messages/${message.id}/view-once`, responseType: 'blob', timeout: MINUTE_MS },
      z.custom<Blob>(),
    );
    return { message, viewId: createId(), dataUri: await readAsDataUri(blob) };
  } catch (error) {
    // An error body arrives as a blob too, so the client could not read its code.
    const isGone = error instanceof RequestError && error.status === GONE_STATUS;
    throw isGone ? new RequestError('view_once_unavailable', GONE_STATUS) : error;
  }
}

/** Uses the member's one view. The photo may be shown only after this resolves. */
export async function claimView({ message: { id, conversationId }, viewId }: ViewOncePhoto): Promise<void> {
  await callApi({ method: 'post', url: `/messages/${id}/view-once/open`, data: { viewId } });
  refreshConversation(conversationId);
}

/** If this request fails, the server closes the view after a timeout. */
export function closeView({ message }: ViewOncePhoto): void {
  callApi({ method: 'post', url: `/messages/${message.id}/view-once/close` }).catch(reportUnexpectedError);
}
