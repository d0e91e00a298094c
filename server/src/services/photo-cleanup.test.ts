import { secondsInHour } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';

import { deletePhotos, deleteUserPhotos } from './photo-cleanup';
import { countStoredPhotos, fetchPhotoStatus, uploadTestPhoto } from '../../../test/photos';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser } from '../../../test/users';
import { runInTransaction } from '../repositories/database';

const server = await setUpTestServer();

describe('photo deletion', () => {
  it.each([
    [23, { rowCount: 2, fileCount: 4 }],
    [24, { rowCount: 1, fileCount: 2 }],
  ])('of a profile photo and an unused upload, after %i hours keeps %o', async (hours, expectedCounts) => {
    await uploadTestPhoto(await createTestUser(server));
    server.clock.advanceSeconds(hours * secondsInHour);

    await server.runCleanupJobs();

    expect(await countStoredPhotos(server)).toEqual(expectedCounts);
  });

  it('replaces the oldest of 30 unused uploads', async () => {
    const user = await createTestUser(server, { hasProfile: false });
    const oldestPhoto = await uploadTestPhoto(user);
    server.clock.advanceSeconds(1);

    await Promise.all(Array.from({ length: 30 }, () => uploadTestPhoto(user)));

    expect(await fetchPhotoStatus(oldestPhoto.url)).toBe(404);
    expect(await countStoredPhotos(server)).toEqual({ rowCount: 30, fileCount: 60 });
  });

  it("keeps the order of a profile's other photos", async () => {
    const user = await createTestUser(server, { photoCount: 3 });

    await runInTransaction(server.context.pool, (db) => deletePhotos(server.context, db, user.photoIds.slice(1, 2)));

    const { body } = await user.sendRequest('GET', '/me');
    expect(body.profile.photos).toMatchObject([{ id: user.photoIds[0] }, { id: user.photoIds[2] }]);
  });

  it("deletes every row and file of one user, and nobody else's", async () => {
    const user = await createTestUser(server, { photoCount: 2 });
    await uploadTestPhoto(user);
    await createTestUser(server);

    await runInTransaction(server.context.pool, (db) => deleteUserPhotos(server.context, db, user.id));

    expect(await countStoredPhotos(server)).toEqual({ rowCount: 1, fileCount: 2 });
  });

  it('keeps the files when the transaction rolls back', async () => {
    const user = await createTestUser(server);

    const deletion = runInTransaction(server.context.pool, async (db) => {
      await deleteUserPhotos(server.context, db, user.id);
      throw new Error('rollback');
    });

    await expect(deletion).rejects.toThrow('rollback');
    expect(await countStoredPhotos(server)).toEqual({ rowCount: 1, fileCount: 2 });
  });
});
