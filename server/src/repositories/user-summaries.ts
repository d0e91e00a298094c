export interface UserSummaryRow {
  id: string;
  /** Null for a deleted account. */
  displayName: string | null;
  photoId: string | null;
}

/** Builds the SQL expression for the `UserSummaryRow` of the user whose id is in `idColumn`. */
export function buildUserSummaryColumn(idColumn: string): string {
  return `(SELECT json_build_object('id', users.id, 'displayName', display_name, 'photoId', photo_ids[1])
           FROM users LEFT JOIN profiles ON profiles.user_id = users.id
           WHERE users.id = ${idColumn})`;
}
