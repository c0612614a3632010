import type { Status } from '@saanjh/contracts/social/statuses';
import { callApi } from '../api/apiClient';
import { reportUnexpectedError } from '../errorReports';
import { uploadFile } from '../media/uploads';
import { createNewStatus, type StatusDraft } from './statusDraft';
import { refreshStatuses, updateCachedStatus } from './statusQueries';

export async function shareStatus(draft: StatusDraft): Promise<void> {
  const mediaKey = draft.kind === 'photo' && draft.photo ? await uploadFile(draft.photo) : undefined;
  await callApi({ method: 'post', url: '/statuses', data: createNewStatus(draft, mediaKey) });
  void refreshStatuses();
}

export function markStatusViewed({ id, isViewed }: Pick<Status, 'id' | 'isViewed'>): void {
  if (isViewed) return;
  updateCachedStatus(id, { isViewed: true });
  callApi({ method: 'put', url: `/statuses/${id}/view` }).catch(reportUnexpectedError);
}

export async function saveHighlight(statusId: string, title: string): Promise<void> {
  await callApi({ method: 'put', url: `/statuses/${statusId}/highlight`, data: { title } });
  updateCachedStatus(statusId, { highlighted: true, highlightTitle: title });
  void refreshStatuses();
}

export async function removeHighlight(statusId: string): Promise<void> {
  await callApi({ method: 'delete', url: `/statuses/${statusId}/highlight` });
  updateCachedStatus(statusId, { highlighted: false, highlightTitle: '' });
  void refreshStatuses();
}

export async function deleteStatus(statusId: string): Promise<void> {
  await callApi({ method: 'delete', url: `/statuses/${statusId}` });
  updateCachedStatus(statusId, null);
}
