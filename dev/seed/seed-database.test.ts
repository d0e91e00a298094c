import { expect, it } from 'vitest';

import { SEED_MEMBERS } from './members';
import { seedDatabase } from './seed-database';
import { countStoredPhotos, fetchPhotoStatus } from '../../test/photos';
import { setUpTestServer } from '../../test/server-suite';
import { signInByEmail } from '../../test/sessions';

// The two test logins and one bot, all in Leeds.
const FIRST_MEMBERS = SEED_MEMBERS.slice(0, 3);

const server = await setUpTestServer();

it('has 60 members with distinct addresses', () => {
  expect(new Set(SEED_MEMBERS.map(({ email }) => email)).size).toBe(60);
});

it('gives the Gold login a revealed Spark, after a sign-in by mailed code', async () => {
  await seedDatabase(server.context, FIRST_MEMBERS);

  const session = await signInByEmail(server, 'alex@charmade.test');

  expect((await session.sendRequest('GET', '/sparks')).body.items).toMatchObject([
    { sender: { displayName: 'Priya' } },
  ]);
});

it('adds nothing at a second start', async () => {
  await seedDatabase(server.context, FIRST_MEMBERS.slice(0, 1));

  await seedDatabase(server.context, FIRST_MEMBERS.slice(0, 1));

  expect(await countStoredPhotos(server)).toEqual({ rowCount: 2, fileCount: 4 });
});

it('draws the portraits again when their files are gone', async () => {
  await seedDatabase(server.context, FIRST_MEMBERS.slice(0, 1));
  for (const { id } of await server.queryRows('SELECT id FROM photos')) await server.context.photoStore.deletePhoto(id);

  await seedDatabase(server.context, FIRST_MEMBERS.slice(0, 1));

  const { body: account } = await (await signInByEmail(server, 'sam@charmade.test')).sendRequest('GET', '/me');
  expect(await fetchPhotoStatus(account.profile.photos[0].url)).toBe(200);
});
