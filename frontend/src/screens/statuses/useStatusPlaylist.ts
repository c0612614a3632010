import type { Status } from '@saanjh/contracts/social/statuses';
import { useState } from 'react';

export interface StatusPlaylist {
  /** Undefined once playback has passed the last status. */
  status: Status | undefined;
  /** The statuses by the author of `status`, in order. */
  authorStatuses: Status[];
  showNext(): void;
  showPrevious(): void;
}

/** Keeps the order that `statuses` had on mount, since viewing reorders the rings, and skips those that disappear. */
export function useStatusPlaylist(statuses: Status[], initialStatusId: string | undefined): StatusPlaylist {
  const [orderedIds] = useState(() => statuses.map((status) => status.id));
  const [selectedId, setSelectedId] = useState(initialStatusId);
  const statusesById = new Map(statuses.map((status) => [status.id, status]));
  const getStatuses = (ids: string[]): Status[] => ids.flatMap((id) => statusesById.get(id) ?? []);

  const selectedIndex = selectedId ? orderedIds.indexOf(selectedId) : orderedIds.length;
  const [status, nextStatus] = getStatuses(orderedIds.slice(selectedIndex));
  const previousStatus = getStatuses(orderedIds.slice(0, selectedIndex)).at(-1);
  return {
    status,
    authorStatuses: getStatuses(orderedIds).filter(({ author }) => author.id === status?.author.id),
    showNext: () => setSelectedId(nextStatus?.id),
    showPrevious: () => setSelectedId(previousStatus?.id ?? selectedId),
  };
}
