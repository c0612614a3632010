import { memo, type ReactNode } from 'react';
import type { ActionInThread } from '../../../services/vibe/actions';
import { ActionOutcome } from './ActionOutcome';
import { DraftCard } from './DraftCard';

/** What Vibe proposes to do, and afterwards what came of it. */
export const ActionCard = memo(function ActionCard({ threadId, action }: ActionInThread): ReactNode {
  const isClosed = action.state === 'executed' || action.state === 'cancelled';
  return isClosed ? <ActionOutcome action={action} /> : <DraftCard threadId={threadId} action={action} />;
});
