import type { VibeMode, VibeThread } from '@saanjh/contracts/vibe/threads';
import { create } from 'zustand';
import { createId } from '../ids';
import { cacheEmptyThread } from './vibeQueries';

interface CurrentThread {
  /** Null until the first question of a new thread. */
  threadId: string | null;
  mode: VibeMode;
}

/** The thread that the Vibe tab and voice mode show. */
export const useCurrentThread = create<CurrentThread>(() => ({ threadId: null, mode: 'friend' }));

export function startNewThread(): void {
  useCurrentThread.setState({ threadId: null });
}

export function openThread({ id, mode }: VibeThread): void {
  useCurrentThread.setState({ threadId: id, mode });
}

export function selectMode(mode: VibeMode): void {
  useCurrentThread.setState({ mode });
}

export function getOrCreateThread(): { threadId: string; mode: VibeMode } {
  const { threadId, mode } = useCurrentThread.getState();
  if (threadId) return { threadId, mode };

  const newThreadId = createId();
  cacheEmptyThread(newThreadId);
  useCurrentThread.setState({ threadId: newThreadId });
  return { threadId: newThreadId, mode };
}
