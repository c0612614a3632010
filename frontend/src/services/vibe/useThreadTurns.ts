import type { VibeMessage } from '@saanjh/contracts/vibe/messages';
import { useEffect, useMemo } from 'react';
import { getPagedItems, type PagedQuery } from '../api/pagedQuery';
import { followStoredTurn } from './answerRecovery';
import { useLiveTurn } from './liveTurns';
import { groupIntoTurns, removeSupersededMessages, type Turn } from './turns';
import { useMessagesQuery } from './vibeQueries';

/** The stored turns of a thread, oldest first, followed by its live turn. */
export function useThreadTurns(threadId: string): { turns: Turn[]; query: PagedQuery<VibeMessage> } {
  const query = useMessagesQuery(threadId);
  const liveTurn = useLiveTurn(threadId);
  const messages = useMemo(() => getPagedItems(query.data), [query.data]);

  useEffect(() => {
    const latestTurn = groupIntoTurns(messages).at(-1);
    if (latestTurn) followStoredTurn(latestTurn);
  }, [messages]);

  const turns = liveTurn
    ? [...groupIntoTurns(removeSupersededMessages(messages, liveTurn)), liveTurn]
    : groupIntoTurns(messages);
  return { turns, query };
}
