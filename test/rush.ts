import { addMinutes } from 'date-fns';

import { connectTestPlayer, getTestGame, type TestGame, type TestPlayer } from './games';
import type { HttpReply } from './http';
import type { TestServer } from './server';
import { createTestUser, type TestUser, type TestUserOptions } from './users';
import { waitUntil } from './wait';
import { findActiveGameId } from '../server/src/repositories/active-participants';
import { insertRushSession } from '../server/src/repositories/rush-sessions';

/** Schedules a session, by default one that opens now and lasts an hour. Returns its id. */
export function createTestRushSession(
  server: TestServer,
  { startsInMinutes = 0, durationMinutes = 60, dateSeconds = 180 } = {},
): Promise<string> {
  const startsAt = addMinutes(server.clock.now(), startsInMinutes);
  return insertRushSession(server.context.pool, {
    startsAt,
    endsAt: addMinutes(startsAt, durationMinutes),
    dateSeconds,
  });
}

export function sendCheckIn(user: TestUser, sessionId: string): Promise<HttpReply> {
  return user.sendRequest('PUT', `/rush/sessions/${sessionId}/check-in`);
}

/** Creates a user who is online and at the back of the session's queue. */
export async function createQueuedUser(
  server: TestServer,
  sessionId: string,
  options?: TestUserOptions,
): Promise<TestPlayer> {
  const user = await connectTestPlayer(await createTestUser(server, options));
  await sendCheckIn(user, sessionId);
  return user;
}

/** Resolves with the game of the date for which `user` has been paired. */
export async function waitForRushDate(server: TestServer, user: { id: string }): Promise<TestGame> {
  const gameId = await waitUntil(`user ${user.id} to be paired`, async () => {
    await server.advanceClock(0);
    return findActiveGameId(server.context.pool, user.id);
  });
  return getTestGame(server, gameId);
}

/** Lists the display names of every pair that Rush has made, the first actor first. */
export async function listRushPairs(server: TestServer): Promise<string[][]> {
  const rows = await server.queryRows<{ names: string[] }>(
    `SELECT ARRAY[first_profile.display_name, second_profile.display_name] AS names
     FROM games
     JOIN profiles AS first_profile ON first_profile.user_id = player_a
     JOIN profiles AS second_profile ON second_profile.user_id = player_b
     WHERE origin = 'rush'
     ORDER BY names`,
  );
  return rows.map(({ names }) => names);
}
