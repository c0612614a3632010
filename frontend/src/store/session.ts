import { create } from 'zustand';
import type { EncryptedStore } from '../services/storage/encryptedStore';

export interface Session {
  userId: string;
  store: EncryptedStore;
}

interface SessionState {
  session: Session | null;
  /** The server ended the last session; the member did not sign out. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

export function getSession(): Session {
  const { session } = useSessionStore.getState();
  if (!session) throw new Error('getSession was called while signed out');
  return session;
}
