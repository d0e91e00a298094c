import type { Page } from '@charmade/contract/pages';
import { reportReasonSchema } from '@charmade/contract/reports';
import { z } from 'zod';

import { removeFromDenylist } from './account-status';
import type { ServiceContext } from './context';
import { logStaffAction } from './staff-actions';
import { ApiError } from '../lib/api-error';
import { createPage, decodeCursor } from '../lib/cursors';
import type { ReportState, ResolvedReportState } from '../lib/moderation';
import type { Staff } from '../lib/staff';
import { runInTransaction } from '../repositories/database';
import { findPredecessorId } from '../repositories/denylist';
import {
  findReport,
  hasOpenReport,
  listOpenReports,
  listResolvedReports,
  type ReportRow,
  updateReportState,
} from '../repositories/reports';
import { lockUsers } from '../repositories/users';

const PAGE_SIZE = 25;

const sortKeySchema = z.object({ reason: reportReasonSchema, sequenceNumber: z.int32() });

export async function listReportQueue(
  { pool }: ServiceContext,
  state: ReportState,
  cursor?: string,
): Promise<Page<ReportRow>> {
  const after = decodeCursor(sortKeySchema, cursor);
  const reports =
    state === 'open'
      ? await listOpenReports(pool, after, PAGE_SIZE + 1)
      : await listResolvedReports(pool, state, after, PAGE_SIZE + 1);
  return createPage(reports, PAGE_SIZE, ({ reason, sequenceNumber }) => ({ reason, sequenceNumber }));
}

/** Returns the id of the reported user. */
export function resolveReport(
  context: ServiceContext,
  staff: Staff,
  reportId: string,
  state: ResolvedReportState,
): Promise<string> {
  return runInTransaction(context.pool, async (db) => {
    const report = await findReport(db, reportId);
    if (!report) throw new ApiError(404, 'not_found', "We couldn't find that report.");
    const { targetId } = report;

    await lockUsers(db, [targetId]);
    const wasOpen = await updateReportState(db, reportId, state, context.clock.now());
    if (!wasOpen) throw new ApiError(409, 'report_resolved', 'That report has already been resolved.');

    // An inherited denylist entry depends on the reports against the deleted account that caused it.
    const denylistedUserId = (await findPredecessorId(db, targetId)) ?? targetId;
    if (state === 'dismissed' && !(await hasOpenReport(db, denylistedUserId))) {
      await removeFromDenylist(context, db, denylistedUserId, ['open_report']);
    }

    const action = state === 'dismissed' ? 'dismiss_report' : 'action_report';
    await logStaffAction(context, db, staff, { action, userId: targetId, subjectId: reportId });
    return targetId;
  });
}
