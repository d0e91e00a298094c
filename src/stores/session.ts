import type { BlockedStatus } from '@charmade/contract/errors';
import { create } from 'zustand';

interface SessionState {
  status: 'restoring' | 'signed_out' | 'signed_in';
  /** Set once the server has refused the signed-in account. */
  blockedStatus: BlockedStatus | null;
  isAppOutdated: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  blockedStatus: null,
  isAppOutdated: false,
}));
