import { memo, type ReactNode } from 'react';
import { hasActionEnded, type ActionInThread } from '../../../services/vibe/actions';
import { ActionOutcome } from './ActionOutcome';
import { DraftCard } from './DraftCard';

/** What Vibe proposes to do, and afterwards what came of it. */
export const ActionCard = memo(function ActionCard({ threadId, action }: ActionInThread): ReactNode {
  return hasActionEnded(action) ? (
    <ActionOutcome action={action} />
  ) : (
    <DraftCard threadId={threadId} action={action} />
  );
});
