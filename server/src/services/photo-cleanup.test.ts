import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { deletePhotos, deleteUserPhotos } from './photo-cleanup';
import { countStoredPhotos, createTestImage, fetchPhotoStatus, uploadTestPhoto } from '../../../test/photos';
import { startTestServer } from '../../../test/server';
import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser } from '../../../test/users';
import { runInTransaction } from '../repositories/database';

const server = await setUpTestServer();

afterEach(() => void vi.restoreAllMocks());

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

describe('the cleanup of orphaned files', () => {
  const { photoStore } = server.context;
  const { writePhoto } = photoStore;

  /** Sends an upload whose files `write` stores, in place of the photo store's own function. */
  async function uploadWithWriter(write: typeof writePhoto) {
    const user = await createTestUser(server, { hasProfile: false });
    vi.spyOn(photoStore, 'writePhoto').mockImplementationOnce(write);
    return user.sendRequest('POST', '/me/photos', await createTestImage().jpeg().toBuffer());
  }

  async function runCleanupAfter(elapsedSeconds: number): Promise<void> {
    server.clock.advanceSeconds(elapsedSeconds);
    await server.runCleanupJobs();
  }

  it.each([
    [599, { fileCount: 2, status: 200 }],
    [600, { fileCount: 0, status: 503 }],
  ])('leaves an upload that stalls for %i s before its commit with %o', async (elapsedSeconds, expectedResult) => {
    let fileCount;

    const { status } = await uploadWithWriter(async (photoId, jpegs) => {
      await writePhoto(photoId, jpegs);
      await runCleanupAfter(elapsedSeconds);
      ({ fileCount } = await countStoredPhotos(server));
    });

    expect({ fileCount, status }).toEqual(expectedResult);
  });

  it('keeps no file that an upload writes after its timeout', async () => {
    await uploadWithWriter(async (photoId, jpegs) => {
      await runCleanupAfter(600);
      await writePhoto(photoId, jpegs);
    });

    expect(await countStoredPhotos(server)).toEqual({ rowCount: 0, fileCount: 0 });
  });

  it('deletes the files of a deletion whose process ended after the commit', async () => {
    const user = await createTestUser(server);
    await runInTransaction(server.context.pool, (db) =>
      deleteUserPhotos(server.context, { ...db, afterCommit: () => {} }, user.id),
    );
    expect(await countStoredPhotos(server)).toEqual({ rowCount: 0, fileCount: 2 });

    await server.runCleanupJobs();

    expect(await countStoredPhotos(server)).toEqual({ rowCount: 0, fileCount: 0 });
  });

  it("retries a deleted account's files after a storage failure", async () => {
    const user = await createTestUser(server);
    vi.spyOn(photoStore, 'deletePhoto').mockRejectedValueOnce(new Error('read-only file system'));
    const reply = await user.sendRequest('DELETE', '/me');
    expect([reply.status, server.logLines.splice(0).join()]).toEqual([
      200,
      expect.stringContaining('read-only file system'),
    ]);

    await server.runCleanupJobs();

    expect(await countStoredPhotos(server)).toEqual({ rowCount: 0, fileCount: 0 });
  });

  it("deletes nothing when the server's database is empty", async () => {
    await createTestUser(server);
    const emptyServer = await startTestServer({ config: { photoDirectory: server.context.config.photoDirectory } });
    onTestFinished(() => emptyServer.stop());
    emptyServer.clock.advanceSeconds(365 * secondsInDay);

    await emptyServer.runCleanupJobs();

    expect(await countStoredPhotos(server)).toEqual({ rowCount: 1, fileCount: 2 });
  });
});
