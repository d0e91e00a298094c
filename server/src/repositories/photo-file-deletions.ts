import { executeStatement, type Queryable, queryRows, type Transaction } from './database';

export async function scheduleFileDeletions(db: Queryable, photoIds: string[], dueAt: Date): Promise<void> {
  await executeStatement(
    db,
    'INSERT INTO photo_file_deletions (photo_id, due_at) SELECT unnest($1::uuid[]), $2 ON CONFLICT DO NOTHING',
    [photoIds, dueAt],
  );
}

export async function cancelFileDeletions(db: Transaction, photoIds: string[]): Promise<void> {
  await executeStatement(db, 'DELETE FROM photo_file_deletions WHERE photo_id = ANY($1)', [photoIds]);
}

/** Removes the scheduled deletion, to run or to cancel it. Of concurrent callers, only one receives true. */
export async function claimFileDeletion(db: Transaction, photoId: string): Promise<boolean> {
  return (await executeStatement(db, 'DELETE FROM photo_file_deletions WHERE photo_id = $1', [photoId])) > 0;
}

/** Returns the photo ids. */
export async function listDueFileDeletions(db: Queryable, now: Date): Promise<string[]> {
  const rows = await queryRows<{ photoId: string }>(
    db,
    'SELECT photo_id AS "photoId" FROM photo_file_deletions WHERE due_at <= $1',
    [now],
  );
  return rows.map(({ photoId }) => photoId);
}
