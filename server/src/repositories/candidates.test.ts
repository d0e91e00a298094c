import { calculateAge } from '@charmade/contract/age';
import type { Preferences } from '@charmade/contract/preferences';
import { genderSchema } from '@charmade/contract/profiles';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { listCandidateRows } from './candidates';
import { insertCities } from './cities';
import type { ValueOf } from '../../../test/arbitraries';
import { TEST_CITIES } from '../../../test/cities';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser } from '../../../test/users';

const TODAY = '2026-06-15';
const PAGE_SIZE = 2;
const PROPERTY_OPTIONS = { seed: 20260615, numRuns: 15 };
const PROPERTY_TIMEOUT_MS = 120_000;

// The copy has Bradford's coordinates, so the two are at the same distance from every viewer.
const BRADFORD_COPY = { ...TEST_CITIES.bradford, id: 1, name: 'Bradford Copy' };
const CITIES = [...Object.values(TEST_CITIES), BRADFORD_COPY];

/** Each statement makes the user `$2` ineligible for the viewer `$1`. */
const EXCLUSION_STATEMENTS = [
  "INSERT INTO likes (from_id, to_id, kind, created_at) VALUES ($1, $2, 'like', now())",
  "INSERT INTO likes (from_id, to_id, kind, created_at) VALUES ($1, $2, 'pass', now())",
  'INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, now())',
  'INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($2, $1, now())',
  "UPDATE users SET status = 'banned' WHERE id = $2 AND id <> $1",
  'UPDATE profiles SET is_paused = true WHERE user_id = $2 AND user_id <> $1',
  'DELETE FROM profiles WHERE user_id = $2 AND user_id <> $1',
];

const server = await setUpTestServer();
await insertCities(server.context.pool, [BRADFORD_COPY]);

const exclusionArbitrary = fc.constantFrom(...EXCLUSION_STATEMENTS);
const traitsArbitrary = fc.record({
  gender: fc.constantFrom(...genderSchema.options),
  city: fc.constantFrom(...CITIES),
  dateOfBirth: fc
    .tuple(fc.integer({ min: 1992, max: 2007 }), fc.constantFrom('01-01', '06-14', '06-15', '06-16', '12-31'))
    .map(([year, monthAndDay]) => `${year}-${monthAndDay}`),
  exclusion: fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, exclusionArbitrary),
});
const scenarioArbitrary = fc.record({
  city: fc.constantFrom(TEST_CITIES.leeds, TEST_CITIES.york, TEST_CITIES.bradford),
  preferences: fc.record({
    genders: fc.subarray([...genderSchema.options], { minLength: 1 }),
    ageMin: fc.integer({ min: 18, max: 24 }),
    ageMax: fc.integer({ min: 28, max: 35 }),
    maxKm: fc.integer({ min: 5, max: 300 }),
  }),
  population: fc.array(traitsArbitrary, { minLength: 24, maxLength: 24 }),
});

type City = (typeof CITIES)[number];

type ModelUser = ValueOf<typeof traitsArbitrary> & { id: string };
type Model = { viewerId: string; city: City; preferences: Preferences; users: ModelUser[] };

function calculateHaversineKm(origin: City, destination: City): number {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(toRadians(degrees) / 2) ** 2;
  const latitudeTerm = haversine(destination.latitude - origin.latitude);
  const longitudeScale = Math.cos(toRadians(origin.latitude)) * Math.cos(toRadians(destination.latitude));
  const longitudeTerm = longitudeScale * haversine(destination.longitude - origin.longitude);
  return 2 * 6371 * Math.asin(Math.sqrt(latitudeTerm + longitudeTerm));
}

function listExpectedIds({ city, preferences, users }: Model): string[] {
  const getDistanceKm = (user: ModelUser) => calculateHaversineKm(city, user.city);
  return users
    .filter((user) => !user.exclusion && preferences.genders.includes(user.gender))
    .filter((user) => calculateAge(user.dateOfBirth, TODAY) >= preferences.ageMin)
    .filter((user) => calculateAge(user.dateOfBirth, TODAY) <= preferences.ageMax)
    .filter((user) => getDistanceKm(user) <= preferences.maxKm)
    .toReversed()
    .toSorted((a, b) => getDistanceKm(a) - getDistanceKm(b) || a.city.id - b.city.id)
    .map(({ id }) => id);
}

async function excludeUser(model: Model, user: ModelUser, exclusion: string): Promise<void> {
  user.exclusion = exclusion;
  await server.queryRows(exclusion, [model.viewerId, user.id]);
}

async function addUser(model: Model, traits: ValueOf<typeof traitsArbitrary>): Promise<void> {
  const { id } = await createTestUser(server, { ...traits, cityId: traits.city.id, photoCount: 0 });
  const user = { ...traits, id };
  model.users.push(user);
  if (traits.exclusion) await excludeUser(model, user, traits.exclusion);
}

async function createModel({ city, preferences, population }: ValueOf<typeof scenarioArbitrary>): Promise<Model> {
  await server.reset();
  await server.queryRows('DELETE FROM city_member_spans');
  const viewer = await createTestUser(server, { cityId: city.id, preferences, photoCount: 0 });
  const model = { viewerId: viewer.id, city, preferences, users: [] };
  for (const traits of population) await addUser(model, traits);
  return model;
}

async function readAllPages(viewerId: string, onPageRead?: (pageIndex: number) => Promise<void>): Promise<string[]> {
  const rows: Awaited<ReturnType<typeof listCandidateRows>> = [];
  for (let pageIndex = 0; rows.length === pageIndex * PAGE_SIZE; pageIndex++) {
    const options = { limit: PAGE_SIZE, after: rows.at(-1) };
    rows.push(...(await listCandidateRows(server.context.pool, viewerId, server.clock.now(), options)));
    await onPageRead?.(pageIndex);
  }
  return rows.map(({ id }) => id);
}

it('lists the same users in the same order as a plain filter', { timeout: PROPERTY_TIMEOUT_MS }, async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const model = await createModel(scenario);

    expect(await readAllPages(model.viewerId)).toEqual(listExpectedIds(model));
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('repeats nobody and skips nobody while users join and leave', { timeout: PROPERTY_TIMEOUT_MS }, async () => {
  const changeArbitrary = fc.record({
    addedUser: traitsArbitrary,
    leaverIndex: fc.nat(),
    exclusion: exclusionArbitrary,
  });
  const changesArbitrary = fc.array(changeArbitrary, { minLength: 5, maxLength: 5 });
  const property = fc.asyncProperty(scenarioArbitrary, changesArbitrary, async (scenario, changes) => {
    const model = await createModel(scenario);
    const initialIds = listExpectedIds(model);

    const listedIds = await readAllPages(model.viewerId, async (pageIndex) => {
      const change = changes[pageIndex];
      if (!change) return;
      const leaver = model.users.find(({ id }) => id === initialIds[change.leaverIndex % initialIds.length]);
      if (leaver && !leaver.exclusion) await excludeUser(model, leaver, change.exclusion);
      await addUser(model, change.addedUser);
    });

    const alwaysEligibleIds = listExpectedIds(model).filter((id) => initialIds.includes(id));
    expect(listedIds).toEqual([...new Set(listedIds)]);
    expect(listedIds.filter((id) => alwaysEligibleIds.includes(id))).toEqual(alwaysEligibleIds);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
