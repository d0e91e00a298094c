import type { Job } from './scheduler';
import { eraseExpiredAgeLocks } from '../services/age-lock-expiry';
import { deleteOldConversations } from '../services/conversation-cleanup';
import { deleteOldAddressHashes, deleteOldEvidence } from '../services/evidence-cleanup';
import { deleteOldGames, deleteOldRushSessions } from '../services/game-cleanup';
import { deleteOldHellosAndInvites } from '../services/hello-cleanup';
import { deleteOrphanedPhotoFiles, deleteUnusedPhotos } from '../services/photo-cleanup';
import { deleteExpiredCredentials, disconnectEndedSessions } from '../services/session-cleanup';

const CLEANUP_INTERVAL_MS = 5 * 60 * 1000;

export const cleanupJobs: Job[] = [
  deleteExpiredCredentials,
  deleteOldAddressHashes,
  deleteOldConversations,
  deleteOldEvidence,
  deleteOldGames,
  deleteOldHellosAndInvites,
  deleteOldRushSessions,
  deleteOrphanedPhotoFiles,
  deleteUnusedPhotos,
  disconnectEndedSessions,
  eraseExpiredAgeLocks,
].map((run) => ({ run, intervalMs: CLEANUP_INTERVAL_MS }));
