import type { VibeAnswer } from '@saanjh/contracts/vibe/messages';
import { useCallback } from 'react';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useDeferredStoreValue } from '../../store/deferredStore';
import type { AnsweredTurn } from './turns';

export interface AnswerAddress {
  threadId: string;
  answerId: string;
}

/** A turn from the moment it is sent until its answer is stored in its final state. */
export interface LiveTurn extends AnsweredTurn {
  /** What delivers the answer: nothing until the server's first event, and the socket once the response is lost. */
  transport: 'none' | 'response' | 'socket';
}

type LiveTurns = Record<string, LiveTurn | undefined>;

/** At most one turn for each thread id. It lives outside the screens, so an answer continues after they close. */
export const useLiveTurns = create<LiveTurns>(() => ({}));

export function getAnswerAddress({ id, threadId }: VibeAnswer): AnswerAddress {
  return { threadId, answerId: id };
}

export function listLiveTurns(): LiveTurn[] {
  return Object.values(useLiveTurns.getState()).filter((turn) => turn !== undefined);
}

export function getLiveTurn({ threadId, answerId }: AnswerAddress): LiveTurn | undefined {
  const turn = useLiveTurns.getState()[threadId];
  return turn?.answer.id === answerId ? turn : undefined;
}

export function setLiveTurn(turn: LiveTurn): void {
  useLiveTurns.setState({ [turn.question.threadId]: turn });
}

/** Does nothing once the turn has ended or was replaced, which makes a late event harmless. */
export function updateLiveTurn(
  address: AnswerAddress,
  getChanges: (turn: LiveTurn) => Partial<LiveTurn>,
): void {
  const turn = getLiveTurn(address);
  if (turn) setLiveTurn({ ...turn, ...getChanges(turn) });
}

export function removeLiveTurn(threadId: string): void {
  useLiveTurns.setState({ [threadId]: undefined });
}

export function useIsAnswering(threadId: string | null): boolean {
  return useLiveTurns((turns) => threadId !== null && turns[threadId]?.answer.state === 'streaming');
}

function isEqualExceptLaterTokens(previousTurn?: LiveTurn, newTurn?: LiveTurn): boolean {
  if (!previousTurn?.answer.content || !newTurn) return previousTurn === newTurn;
  const { answer } = previousTurn;
  return (
    shallow(previousTurn, { ...newTurn, answer }) &&
    shallow(answer, { ...newTurn.answer, content: answer.content })
  );
}

/** Of the answer's tokens, only the first renders the caller again. `useAnswerContent` has the current text. */
export function useLiveTurn(threadId: string): LiveTurn | undefined {
  const selectTurn = useCallback((turns: LiveTurns) => turns[threadId], [threadId]);
  return useDeferredStoreValue(useLiveTurns, selectTurn, isEqualExceptLaterTokens);
}

/** The text of a stored answer, or the text so far of a live one. */
export function useAnswerContent({ id, threadId, content }: VibeAnswer): string {
  const selectContent = useCallback(
    (turns: LiveTurns) => (turns[threadId]?.answer.id === id ? turns[threadId].answer.content : undefined),
    [id, threadId],
  );
  return useDeferredStoreValue(useLiveTurns, selectContent) ?? content;
}
