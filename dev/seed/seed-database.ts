import { randomUUID } from 'node:crypto';

import { DEFAULT_PREFERENCES, MAX_DISTANCE_KM } from '@charmade/contract/preferences';
import type { OwnProfile } from '@charmade/contract/profiles';
import { addYears, formatISO, sub } from 'date-fns';

import { SEED_MEMBERS, type SeedMember } from './members';
import { executeStatement, runInTransaction } from '../../server/src/repositories/database';
import { upsertStaff } from '../../server/src/repositories/staff';
import { updateDateOfBirth, upsertUser } from '../../server/src/repositories/users';
import { getAccount } from '../../server/src/services/accounts';
import { searchCities } from '../../server/src/services/cities';
import type { ServiceContext } from '../../server/src/services/context';
import { sendLike } from '../../server/src/services/likes';
import { uploadPhoto } from '../../server/src/services/photos';
import { savePreferences } from '../../server/src/services/preferences';
import { changeAvailability, saveProfile } from '../../server/src/services/profiles';
import { drawPortrait } from '../portraits';

export const STAFF_LOGINS = [
  { email: 'moderator@charmade.test', role: 'moderator' },
  { email: 'scheduler@charmade.test', role: 'scheduler' },
] as const;

const PORTRAIT_WIDTH = 810;
const GRAY_HAIR_AGE = 42;
// Every ninth bot starts out liking each test login.
const SPARK_INTERVAL = 9;

export interface SeededUser extends SeedMember {
  id: string;
}

/** Uploads two to four portraits of one person, and returns their ids. */
function uploadPortraits(context: ServiceContext, user: SeededUser, index: number): Promise<string[]> {
  const uploads = Array.from({ length: 2 + (index % 3) }, async (_upload, photoIndex) => {
    const jpeg = await drawPortrait(user.displayName, index + photoIndex, PORTRAIT_WIDTH, {
      head: [user.head],
      headContrastColor: user.age < GRAY_HAIR_AGE ? ['4a312c', '724133', 'a55728', 'c93305'] : ['e8e1e1'],
      accessories: ['glasses', 'glasses2', 'glasses3', 'glasses4'],
      facialHair: ['chin', 'full', 'full2', 'goatee1'],
      facialHairProbability: user.gender === 'man' ? 45 : 0,
    });
    return (await uploadPhoto(context, user.id, jpeg)).id;
  });
  return Promise.all(uploads);
}

async function saveSeedProfile(context: ServiceContext, user: SeededUser, index: number): Promise<void> {
  const [city] = (await searchCities(context, `${user.town}, England`)).items;
  if (!city) throw new Error(`The gazetteer has no town named ${user.town}`);
  await saveProfile(context, user.id, {
    ...user,
    cityId: city.id,
    photoIds: await uploadPortraits(context, user, index),
  });
  await savePreferences(context, user.id, { ...DEFAULT_PREFERENCES, maxKm: MAX_DISTANCE_KM });
  await changeAvailability(context, user.id, { isOpenToHellos: true });
  if (user.role === 'gold') {
    await executeStatement(context.pool, 'UPDATE users SET gold_until = $2 WHERE id = $1', [
      user.id,
      addYears(context.clock.now(), 1),
    ]);
  }
}

/** The database outlives the photo directory when the repository is cloned again. */
async function hasMissingPhotoFile(context: ServiceContext, { photos: [photo] }: OwnProfile): Promise<boolean> {
  return photo !== undefined && (await context.photoStore.readPhoto(photo.id, 'thumbnail')) === null;
}

/** Returns null for an account that a moderator has suspended, banned or locked. */
async function seedUser(
  context: ServiceContext,
  member: SeedMember,
  index: number,
): Promise<(SeededUser & { isNew: boolean }) | null> {
  const now = context.clock.now();
  const { id } = await runInTransaction(context.pool, (db) => upsertUser(db, randomUUID(), member.email, now));
  const { status, dateOfBirth, profile } = await getAccount(context, id);
  if (status !== 'active') return null;

  if (!dateOfBirth) {
    const birthTime = sub(now, { years: member.age, days: 7 + index });
    await updateDateOfBirth(context.pool, id, formatISO(birthTime, { representation: 'date' }), 'Europe/London');
  }
  const user = { ...member, id, isNew: !profile };
  if (!profile || (await hasMissingPhotoFile(context, profile))) await saveSeedProfile(context, user, index);
  return user;
}

/** Adds whichever fictional members and staff are missing, and returns the active members. */
export async function seedDatabase(context: ServiceContext, members = SEED_MEMBERS): Promise<SeededUser[]> {
  const users = [];
  for (const [index, member] of members.entries()) {
    const user = await seedUser(context, member, index);
    if (user) users.push(user);
  }

  const sparkSenders = users.filter(({ role }) => role === 'bot').filter((_bot, index) => index % SPARK_INTERVAL === 0);
  for (const login of users.filter(({ role }) => role !== 'bot')) {
    for (const sender of sparkSenders) {
      if (login.isNew || sender.isNew) await sendLike(context, sender.id, login.id, 'like');
    }
  }

  for (const { email, role } of STAFF_LOGINS) await upsertStaff(context.pool, email, role);
  return users;
}
