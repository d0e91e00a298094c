import { type Queryable, queryOptionalRow } from './database';

export interface UserSummaryRow {
  id: string;
  /** Null for a deleted account. */
  displayName: string | null;
  photoId: string | null;
}

export async function getUserSummaryRow(db: Queryable, userId: string): Promise<UserSummaryRow> {
  const row = await queryOptionalRow<UserSummaryRow>(
    db,
    'SELECT user_id AS id, display_name AS "displayName", photo_ids[1] AS "photoId" FROM profiles WHERE user_id = $1',
    [userId],
  );
  return row ?? { id: userId, displayName: null, photoId: null };
}
