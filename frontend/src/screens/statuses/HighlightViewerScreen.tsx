import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { getPagedItems } from '../../services/api/pagedQuery';
import { useHighlightsQuery } from '../../services/statuses/statusQueries';
import { StatusPlayer } from './StatusPlayer';

export function HighlightViewerScreen({ route }: ScreenProps<'HighlightViewer'>): ReactNode {
  const { authorId, statusId } = route.params;
  const highlights = getPagedItems(useHighlightsQuery(authorId).data);
  return <StatusPlayer statuses={highlights} initialStatusId={statusId} />;
}
