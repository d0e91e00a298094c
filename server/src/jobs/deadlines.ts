import type { Job } from './scheduler';
import { applyGameDeadlines } from '../services/game-deadlines';
import { applyHelloDeadlines } from '../services/hello-deadlines';
import { expireInvites } from '../services/invite-expiry';
import { runRushSessions } from '../services/rush-pairing';

const DEADLINE_INTERVAL_MS = 100;
const RUSH_INTERVAL_MS = 500;

export const deadlineJobs: Job[] = [
  { run: applyGameDeadlines, intervalMs: DEADLINE_INTERVAL_MS },
  { run: applyHelloDeadlines, intervalMs: DEADLINE_INTERVAL_MS },
  { run: expireInvites, intervalMs: DEADLINE_INTERVAL_MS },
  { run: runRushSessions, intervalMs: RUSH_INTERVAL_MS },
];
