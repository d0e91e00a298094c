import { type Queryable, queryOneRow } from './database';

export async function hasOpenReport(db: Queryable, targetId: string): Promise<boolean> {
  const row = await queryOneRow<{ hasOpenReport: boolean }>(
    db,
    `SELECT EXISTS (SELECT FROM reports WHERE target_id = $1 AND state = 'open') AS "hasOpenReport"`,
    [targetId],
  );
  return row.hasOpenReport;
}
