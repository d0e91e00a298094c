import { isSameMinute, subDays } from 'date-fns';

import type { ServiceContext } from './context';
import { logStaffAction } from './staff-actions';
import { ApiError } from '../lib/api-error';
import { assertValidRushTimes, getRushSessionState, type RushTimes } from '../lib/rush-sessions';
import type { Staff, StaffAction } from '../lib/staff';
import { type Queryable, runInTransaction, type Transaction } from '../repositories/database';
import {
  findRushSession,
  insertRushSession,
  listRushSessionsEndingAfter,
  lockRushSchedule,
  type RushSessionRow,
  updateRushSession,
} from '../repositories/rush-sessions';

const HISTORY_DAYS = 7;

export type RushSessionInput = RushTimes & { timeZone: string };

export async function getRushSession(db: Queryable, sessionId: string): Promise<RushSessionRow> {
  const session = await findRushSession(db, sessionId);
  if (!session) throw new ApiError(404, 'rush_session_not_found', "We can't find that Rush session.");
  return session;
}

export async function getEditableRushSession(
  context: ServiceContext,
  db: Queryable,
  sessionId: string,
): Promise<RushSessionRow> {
  const session = await getRushSession(db, sessionId);
  if (getRushSessionState(session, context.clock.now()) === 'closed') {
    throw new ApiError(409, 'rush_closed', 'This session is over or has been cancelled.');
  }
  return session;
}

/** Lists the upcoming sessions and those of the last days, by start time. */
export function listRushSchedule(context: ServiceContext): Promise<RushSessionRow[]> {
  return listRushSessionsEndingAfter(context.pool, subDays(context.clock.now(), HISTORY_DAYS));
}

async function assertNoOverlap(db: Queryable, { startsAt, endsAt }: RushTimes, ownId: string | null): Promise<void> {
  const laterSessions = await listRushSessionsEndingAfter(db, startsAt);
  if (laterSessions.some((other) => other.id !== ownId && !other.isCancelled && other.startsAt < endsAt)) {
    throw new ApiError(400, 'invalid_times', 'These times overlap another session.');
  }
}

/** Runs `change`, which returns the session's id, under the schedule's lock. Logs it and tells the apps. */
async function changeSchedule(
  context: ServiceContext,
  staff: Staff,
  action: StaffAction['action'],
  change: (db: Transaction) => Promise<string>,
): Promise<void> {
  await runInTransaction(context.pool, async (db) => {
    await lockRushSchedule(db);
    await logStaffAction(context, db, staff, { action, subjectId: await change(db) });
    db.afterCommit(() => context.emitter.emitToAll('rush:changed', {}));
  });
}

export async function createRushSession(context: ServiceContext, staff: Staff, input: RushSessionInput): Promise<void> {
  await changeSchedule(context, staff, 'create_rush_session', async (db) => {
    assertValidRushTimes(input, context.clock.now(), { isOpen: false });
    await assertNoOverlap(db, input, null);
    return insertRushSession(db, input);
  });
}

export async function editRushSession(
  context: ServiceContext,
  staff: Staff,
  sessionId: string,
  input: RushSessionInput,
): Promise<void> {
  await changeSchedule(context, staff, 'edit_rush_session', async (db) => {
    const now = context.clock.now();
    const session = await getEditableRushSession(context, db, sessionId);
    const isOpen = getRushSessionState(session, now) === 'open';
    if (isOpen && !isSameMinute(input.startsAt, session.startsAt)) {
      throw new ApiError(400, 'invalid_times', "The start time can't change once the session is open.");
    }
    assertValidRushTimes(input, now, { isOpen });
    await assertNoOverlap(db, input, sessionId);
    await updateRushSession(db, { ...session, ...input });
    return sessionId;
  });
}

/** Dates that are under way run to their end. */
export async function cancelRushSession(context: ServiceContext, staff: Staff, sessionId: string): Promise<void> {
  await changeSchedule(context, staff, 'cancel_rush_session', async (db) => {
    const session = await getEditableRushSession(context, db, sessionId);
    await updateRushSession(db, { ...session, isCancelled: true });
    return sessionId;
  });
}
