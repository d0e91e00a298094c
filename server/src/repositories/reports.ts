import type { ReportReason } from '@charmade/contract/reports';

import { executeStatement, queryExists, queryOneRow, queryOptionalRow, queryRows, type Queryable } from './database';
import type { Evidence } from '../lib/evidence';
import type { ReportState, ResolvedReportState } from '../lib/moderation';

interface NewReport {
  id: string;
  reporterId: string;
  targetId: string;
  reason: ReportReason;
  text: string | null;
  evidence: Evidence;
  photoIds: string[];
}

export interface ReportRow extends Omit<NewReport, 'evidence' | 'photoIds'> {
  sequenceNumber: number;
  state: ReportState;
  /** The current name. Null without a profile. */
  reporterName: string | null;
  /** The current name, or else the one in the evidence. */
  targetName: string | null;
  createdAt: Date;
}

export interface DetailedReportRow extends ReportRow {
  evidence: Evidence | null;
}

const REPORT_COLUMNS = `id, sequence_number AS "sequenceNumber", reason, text, state, created_at AS "createdAt",
  reporter_id AS "reporterId", target_id AS "targetId",
  (SELECT display_name FROM profiles WHERE user_id = reporter_id) AS "reporterName",
  coalesce((SELECT display_name FROM profiles WHERE user_id = target_id),
           evidence #>> '{profile,displayName}') AS "targetName"`;

/** Returns false when a report already has `report.id`. */
export async function insertReport(db: Queryable, report: NewReport, now: Date): Promise<boolean> {
  const { id, reporterId, targetId, reason, text, evidence, photoIds } = report;
  const rowCount = await executeStatement(
    db,
    `INSERT INTO reports (id, reporter_id, target_id, reason, text, evidence, photo_ids, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO NOTHING`,
    [id, reporterId, targetId, reason, text, evidence, photoIds, now],
  );
  return rowCount > 0;
}

/** Leaves `report` itself out, so that repeating the last allowed report still succeeds. */
export async function countOtherReportsSince(db: Queryable, report: NewReport, since: Date): Promise<number> {
  const row = await queryOneRow<{ reportCount: number }>(
    db,
    'SELECT count(*)::int AS "reportCount" FROM reports WHERE reporter_id = $1 AND created_at > $2 AND id <> $3',
    [report.reporterId, since, report.id],
  );
  return row.reportCount;
}

export function hasOpenReport(db: Queryable, targetId: string): Promise<boolean> {
  return queryExists(db, "SELECT FROM reports WHERE target_id = $1 AND state = 'open'", [targetId]);
}

export function findReport(db: Queryable, reportId: string): Promise<ReportRow | null> {
  return queryOptionalRow<ReportRow>(db, `SELECT ${REPORT_COLUMNS} FROM reports WHERE id = $1`, [reportId]);
}

/** Lists `underage` reports and then the others, each oldest first, starting after the report `after`. */
export function listOpenReports(
  db: Queryable,
  after: Pick<ReportRow, 'reason' | 'sequenceNumber'> | null,
  limit: number,
): Promise<ReportRow[]> {
  return queryRows<ReportRow>(
    db,
    `SELECT ${REPORT_COLUMNS}
     FROM reports
     WHERE state = 'open' AND (reason <> 'underage', sequence_number) > ($1 <> 'underage', $2)
     ORDER BY reason <> 'underage', sequence_number
     LIMIT $3`,
    [after?.reason ?? 'underage', after?.sequenceNumber ?? 0, limit],
  );
}

/** Lists the newest reports first, starting after the report `after`. */
export function listResolvedReports(
  db: Queryable,
  state: ResolvedReportState,
  after: Pick<ReportRow, 'sequenceNumber'> | null,
  limit: number,
): Promise<ReportRow[]> {
  return queryRows<ReportRow>(
    db,
    `SELECT ${REPORT_COLUMNS}
     FROM reports
     WHERE state = $1 AND sequence_number < $2::bigint
     ORDER BY sequence_number DESC
     LIMIT $3`,
    [state, after?.sequenceNumber ?? Number.MAX_SAFE_INTEGER, limit],
  );
}

/** Lists the open reports and then the resolved ones, each newest first. */
export function listReportsAgainst(db: Queryable, targetId: string): Promise<DetailedReportRow[]> {
  return queryRows<DetailedReportRow>(
    db,
    `SELECT ${REPORT_COLUMNS}, evidence FROM reports WHERE target_id = $1 ORDER BY state <> 'open', sequence_number DESC`,
    [targetId],
  );
}

/** Returns false when the report is not open. */
export async function updateReportState(
  db: Queryable,
  reportId: string,
  state: ResolvedReportState,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    db,
    `UPDATE reports SET state = $2, resolved_at = $3 WHERE id = $1 AND state = 'open'`,
    [reportId, state, now],
  );
  return rowCount > 0;
}

export async function markReportsActioned(
  db: Queryable,
  targetId: string,
  maxSequenceNumber: number,
  now: Date,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE reports SET state = 'actioned', resolved_at = $3
     WHERE target_id = $1 AND sequence_number <= $2 AND state = 'open'`,
    [targetId, maxSequenceNumber, now],
  );
}
