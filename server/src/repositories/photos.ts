import { executeStatement, type Queryable, queryOptionalRow, queryRows, type Transaction } from './database';

async function queryPhotoIds(db: Queryable, text: string, values: unknown[]): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(db, text, values);
  return rows.map(({ id }) => id);
}

export async function insertUnusedPhoto(db: Queryable, photoId: string, ownerId: string, now: Date): Promise<void> {
  await executeStatement(db, 'INSERT INTO photos (id, owner_id, created_at, unused_since) VALUES ($1, $2, $3, $3)', [
    photoId,
    ownerId,
    now,
  ]);
}

/** Finds the photo if an active viewer owns it, or can see its owner and the profile or conversation that shows it. */
export function findVisiblePhoto(db: Queryable, viewerId: string, photoId: string): Promise<{ id: string } | null> {
  return queryOptionalRow<{ id: string }>(
    db,
    `SELECT photos.id
     FROM photos
     JOIN list_visible_users($1) AS owners ON owners.id = owner_id
     JOIN users AS viewers ON viewers.id = $1 AND viewers.status = 'active'
     WHERE photos.id = $2
       AND (owner_id = $1
            OR (SELECT $2 = ANY(photo_ids) FROM profiles WHERE user_id = owner_id)
            OR EXISTS (SELECT FROM messages JOIN member_conversations AS own ON own.id = conversation_id
                       WHERE photo_id = $2 AND own.user_id = $1 AND own.state <> 'ended'))`,
    [viewerId, photoId],
  );
}

/** Returns how many of `photoIds` belong to `ownerId`. */
export function markPhotosUsed(db: Queryable, ownerId: string, photoIds: string[]): Promise<number> {
  return executeStatement(db, 'UPDATE photos SET unused_since = NULL WHERE id = ANY($2) AND owner_id = $1', [
    ownerId,
    photoIds,
  ]);
}

export async function markProfilePhotosUnused(db: Queryable, ownerId: string, now: Date): Promise<void> {
  await executeStatement(
    db,
    `UPDATE photos SET unused_since = $2
     FROM profiles
     WHERE profiles.user_id = $1 AND photos.id = ANY(photo_ids)
       AND NOT EXISTS (SELECT FROM messages WHERE photo_id = photos.id)`,
    [ownerId, now],
  );
}

/** Marks those of `photoIds` that no profile and no message shows. */
export async function markOrphanedPhotosUnused(db: Queryable, photoIds: string[], unusedSince: Date): Promise<void> {
  await executeStatement(
    db,
    `UPDATE photos SET unused_since = $2
     WHERE id = ANY($1)
       AND NOT EXISTS (SELECT FROM profiles WHERE user_id = owner_id AND photos.id = ANY(photo_ids))
       AND NOT EXISTS (SELECT FROM messages WHERE photo_id = photos.id)`,
    [photoIds, unusedSince],
  );
}

/** Also removes the photos from their owners' profiles. */
export async function deletePhotoRows(db: Queryable, photoIds: string[]): Promise<void> {
  await executeStatement(
    db,
    `WITH deleted_photos AS (DELETE FROM photos WHERE id = ANY($1) RETURNING owner_id)
     UPDATE profiles
     SET photo_ids = ARRAY(SELECT id FROM unnest(photo_ids) WITH ORDINALITY AS photo (id, index)
                           WHERE id <> ALL($1) ORDER BY index)
     WHERE user_id IN (SELECT owner_id FROM deleted_photos) AND photo_ids && $1`,
    [photoIds],
  );
}

export function listOwnedPhotoIds(db: Queryable, ownerId: string): Promise<string[]> {
  return queryPhotoIds(db, 'SELECT id FROM photos WHERE owner_id = $1', [ownerId]);
}

/** Locks the owner's unused photos except the newest `keptCount`, and returns their ids. */
export function lockSurplusPhotos(db: Transaction, ownerId: string, keptCount: number): Promise<string[]> {
  return queryPhotoIds(
    db,
    `SELECT id FROM photos WHERE owner_id = $1 AND unused_since IS NOT NULL
     ORDER BY unused_since DESC OFFSET $2 FOR UPDATE`,
    [ownerId, keptCount],
  );
}

/** Returns the ids. It skips a locked row, which a concurrent request is about to use or delete. */
export function lockPhotosUnusedBefore(db: Transaction, cutoff: Date): Promise<string[]> {
  return queryPhotoIds(db, 'SELECT id FROM photos WHERE unused_since <= $1 FOR UPDATE SKIP LOCKED', [cutoff]);
}
