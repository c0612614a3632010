import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useStatusRings } from '../../services/statuses/statusQueries';
import { StatusPlayer } from './StatusPlayer';

/** Starts at the author's first unviewed status, and continues through the rings after theirs. */
export function StatusViewerScreen({ route }: ScreenProps<'StatusViewer'>): ReactNode {
  const statuses = useStatusRings().rings.flatMap((ring) => ring.statuses);
  const authorStatuses = statuses.filter((status) => status.author.id === route.params.authorId);
  const initialStatus = authorStatuses.find((status) => !status.isViewed) ?? authorStatuses[0];
  return <StatusPlayer statuses={statuses} initialStatusId={initialStatus?.id} />;
}
