import type { Gender } from '@charmade/contract/profiles';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import type { ValueOf } from '../../../test/arbitraries';
import { TEST_CITIES } from '../../../test/cities';
import { createQueuedUser, createTestRushSession, listRushPairs, sendCheckIn } from '../../../test/rush';
import { setUpTestServer } from '../../../test/server-suite';
import type { TestUser } from '../../../test/users';

const GENDERS: Gender[] = ['woman', 'man', 'nonbinary'];
const USER_COUNT = 8;
const PASS_COUNT = 2;

const attendeeArbitrary = fc.record({
  gender: fc.constantFrom(...GENDERS),
  age: fc.integer({ min: 25, max: 35 }),
  cityId: fc.constantFrom(TEST_CITIES.leeds.id, TEST_CITIES.york.id),
  preferences: fc.record({
    genders: fc.subarray(GENDERS, { minLength: 2 }),
    ageMin: fc.integer({ min: 20, max: 28 }),
    ageMax: fc.integer({ min: 32, max: 40 }),
    // York is 35 km from Leeds.
    maxKm: fc.constantFrom(30, 40, 100),
  }),
  blockedIndex: fc.nat(2 * USER_COUNT),
});
type Attendee = ValueOf<typeof attendeeArbitrary> & { index: number };

const server = await setUpTestServer();

function isOpenTo({ preferences, cityId, blockedIndex }: Attendee, other: Attendee): boolean {
  const isInAgeRange = other.age >= preferences.ageMin && other.age <= preferences.ageMax;
  const isNearby = other.cityId === cityId || preferences.maxKm > 35;
  return preferences.genders.includes(other.gender) && isInAgeRange && isNearby && blockedIndex !== other.index;
}

function getDisplayName({ index }: Attendee): string {
  return `Attendee ${index}`;
}

/** The model of one pass: in queue order, pair every two who are free, compatible both ways and yet to meet. */
function listExpectedPairs(attendees: Attendee[], earlierPairs: string[][]): string[][] {
  const pairs: string[][] = [];
  for (const first of attendees) {
    for (const second of attendees.slice(first.index + 1)) {
      const names = [first, second].map(getDisplayName);
      const areFree = !pairs.flat().some((name) => names.includes(name));
      const haveMet = earlierPairs.some((pair) => pair.join() === names.join());
      if (areFree && !haveMet && isOpenTo(first, second) && isOpenTo(second, first)) pairs.push(names);
    }
  }
  return pairs;
}

async function queueAttendees(sessionId: string, attendees: Attendee[]): Promise<TestUser[]> {
  const users: TestUser[] = [];
  for (const attendee of attendees) {
    const profile = {
      displayName: getDisplayName(attendee),
      dateOfBirth: `${2026 - attendee.age}-01-01`,
      photoCount: 0,
    };
    users.push(await createQueuedUser(server, sessionId, { ...attendee, ...profile }));
  }
  for (const { index, blockedIndex } of attendees) {
    const blockedUser = users[blockedIndex];
    if (blockedUser && blockedIndex !== index) await users[index]?.sendRequest('PUT', `/blocks/${blockedUser.id}`);
  }
  return users;
}

it('pairs random queues as the model does: compatible, unblocked, never repeated, with no possible date left out', async () => {
  const queueArbitrary = fc.array(attendeeArbitrary, { minLength: 5, maxLength: USER_COUNT });
  const property = fc.asyncProperty(queueArbitrary, async (queue) => {
    await server.reset();
    const attendees = queue.map((attendee, index) => ({ ...attendee, index }));
    const sessionId = await createTestRushSession(server);
    const users = await queueAttendees(sessionId, attendees);
    const expectedPairs: string[][] = [];

    for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
      await server.advanceClock(0);
      expectedPairs.push(...listExpectedPairs(attendees, expectedPairs));
      expect(await listRushPairs(server)).toEqual(expectedPairs.toSorted());

      // Nobody joins, so the dates end. Then all queue again in the same order.
      await server.queryRows("UPDATE rush_check_ins SET state = 'left'");
      await server.advanceClock(30);
      for (const user of users) await sendCheckIn(user, sessionId);
    }
  });

  await fc.assert(property, { seed: 11, numRuns: 12 });
}, 120_000);
