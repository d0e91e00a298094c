import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { executeStatement, type Queryable, queryRows } from './database';
import { getClueId, type RatedClue } from '../lib/clues';

const CLUES_FILE = new URL('../../data/clues.csv', import.meta.url);

const clueRowSchema = z.strictObject({
  text: z.string().min(1),
  category: z.string().min(1),
  difficulty: z.coerce.number().pipe(z.literal([1, 2, 3])),
});

export const allClues: RatedClue[] = z.array(clueRowSchema).parse(parse(readFileSync(CLUES_FILE), { columns: true }));

export const cluesById: ReadonlyMap<string, RatedClue> = new Map(allClues.map((clue) => [getClueId(clue), clue]));

/** Lists the clues that any of `userIds` has seen: those seen by the fewest first, then the least recent. */
export async function listSeenClueIds(db: Queryable, userIds: string[]): Promise<string[]> {
  const rows = await queryRows<{ clueId: string }>(
    db,
    'SELECT clue_id AS "clueId" FROM seen_clues WHERE user_id = ANY($1) GROUP BY clue_id ORDER BY count(*), max(seen_at)',
    [userIds],
  );
  return rows.map(({ clueId }) => clueId);
}

export async function upsertSeenClues(db: Queryable, userId: string, clueIds: string[], seenAt: Date): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO seen_clues (user_id, clue_id, seen_at)
     SELECT DISTINCT $1::uuid, unnest($2::text[]), $3::timestamptz
     ON CONFLICT (user_id, clue_id) DO UPDATE SET seen_at = excluded.seen_at`,
    [userId, clueIds, seenAt],
  );
}
