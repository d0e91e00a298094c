import { randomUUID } from 'node:crypto';

import type { AccountStatus } from '@charmade/contract/accounts';
import type { Preferences } from '@charmade/contract/preferences';
import type { Gender } from '@charmade/contract/profiles';

import { TEST_CITIES } from './cities';
import { type HttpMethod, type HttpReply, sendRequest } from './http';
import type { TestServer } from './server';
import { connectTestSocket, type TestSocket } from './sockets';
import { waitUntil } from './wait';
import { drawPortrait } from '../dev/portraits';
import { signAccessToken } from '../server/src/lib/access-tokens';
import { isUserOnline } from '../server/src/repositories/presence';

const PORTRAIT_COUNT = 6;
const PORTRAIT_WIDTH = 480;

export interface TestUserOptions {
  email?: string;
  status?: AccountStatus;
  /** Null stops sign-up before the age gate. */
  dateOfBirth?: string | null;
  timeZone?: string;
  /** False stops sign-up before profile setup. */
  hasProfile?: boolean;
  goldUntil?: Date | string;
  displayName?: string;
  bio?: string;
  gender?: Gender;
  cityId?: number;
  interests?: string[];
  photoCount?: number;
  isPaused?: boolean;
  isOpenToHellos?: boolean;
  preferences?: Partial<Preferences>;
}

export interface TestUser {
  id: string;
  email: string;
  displayName: string;
  photoIds: string[];
  /** Signs a token that is valid at the server's current time. */
  createAccessToken(): Promise<string>;
  sendRequest(method: HttpMethod, path: string, body?: unknown): Promise<HttpReply>;
  /** Resolves once the user counts as online. */
  connectSocket(): Promise<TestSocket>;
}

let userCount = 0;
let photoCount = 0;
const portraits: Promise<Buffer>[] = [];

async function storeTestPhoto(server: TestServer, ownerId: string): Promise<string> {
  const photoId = randomUUID();
  const index = photoCount++ % PORTRAIT_COUNT;
  const jpeg = await (portraits[index] ??= drawPortrait(`portrait-${index}`, index, PORTRAIT_WIDTH));
  await server.context.photoStore.writePhoto(photoId, { full: jpeg, thumbnail: jpeg });
  await server.queryRows('INSERT INTO photos (id, owner_id, created_at) VALUES ($1, $2, $3)', [
    photoId,
    ownerId,
    server.clock.now(),
  ]);
  return photoId;
}

async function insertTestProfile(
  server: TestServer,
  userId: string,
  displayName: string,
  createdAt: Date,
  options: TestUserOptions,
): Promise<string[]> {
  const { bio = '', gender = 'woman', cityId = TEST_CITIES.leeds.id, interests = [] } = options;
  const { isPaused = false, isOpenToHellos = false } = options;
  const { genders = ['woman', 'man', 'nonbinary'], ageMin = 18, ageMax = 99, maxKm = 100 } = options.preferences ?? {};
  const photoIds = await Promise.all(
    Array.from({ length: options.photoCount ?? 1 }, () => storeTestPhoto(server, userId)),
  );
  await server.queryRows(
    `INSERT INTO profiles
       (user_id, display_name, bio, gender, city_id, interests, photo_ids, is_paused, is_open_to_hellos, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [userId, displayName, bio, gender, cityId, interests, photoIds, isPaused, isOpenToHellos, createdAt],
  );
  await server.queryRows(
    'INSERT INTO preferences (user_id, genders, age_min, age_max, max_km) VALUES ($1, $2, $3, $4, $5)',
    [userId, genders, ageMin, ageMax, maxKm],
  );
  return photoIds;
}

/** Inserts a user. By default she is an active adult in Leeds, with one photo, who is open to every gender. */
export async function createTestUser(server: TestServer, options: TestUserOptions = {}): Promise<TestUser> {
  const userNumber = ++userCount;
  const id = randomUUID();
  const { email = `user${userNumber}@charmade.test`, displayName = `User ${userNumber}` } = options;
  const { status = 'active', dateOfBirth = '1996-03-14', timeZone = 'Europe/London', goldUntil = null } = options;
  const { hasProfile = dateOfBirth !== null } = options;
  // The clock stands still, so an offset makes each user newer than the one before.
  const createdAt = new Date(server.clock.now().getTime() - 3_600_000 + userNumber);

  await server.queryRows(
    `INSERT INTO users (id, auth_id, status, date_of_birth, time_zone, gold_until, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [id, email, status, dateOfBirth, dateOfBirth && timeZone, goldUntil, createdAt],
  );
  const photoIds = hasProfile ? await insertTestProfile(server, id, displayName, createdAt, options) : [];

  const createAccessToken = (): Promise<string> =>
    signAccessToken(server.context.config.tokenSecret, id, server.clock.now());

  return {
    id,
    email,
    displayName,
    photoIds,
    createAccessToken,
    sendRequest: async (method, path, body) =>
      sendRequest(server, method, path, { body, accessToken: await createAccessToken() }),
    async connectSocket() {
      const socket = await connectTestSocket(server, await createAccessToken());
      await waitUntil(`user ${id} to be online`, () => isUserOnline(server.context.pool, id));
      return socket;
    },
  };
}
