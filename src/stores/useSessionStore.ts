import { create } from 'zustand';
import type { Session } from '@persiana/contracts/auth';

interface SessionState {
  isRestored: boolean;
  token: string | null;
  session: Session | null;
  branchId: string | null;
  /** The server ended the session, as opposed to the user. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  token: null,
  session: null,
  branchId: null,
  hasExpired: false,
}));
