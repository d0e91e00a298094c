import { randomUUID } from 'node:crypto';

import type { ReportRequest } from '@charmade/contract/reports';
import { subHours } from 'date-fns';

import type { ServiceContext } from './context';
import { collectEvidence, copyEvidencePhotos } from './evidence';
import { scheduleOrphanDeletions } from './photo-cleanup';
import { ApiError } from '../lib/api-error';
import { planPhotoCopies } from '../lib/evidence';
import { runInTransaction } from '../repositories/database';
import { cancelFileDeletions } from '../repositories/photo-file-deletions';
import { countOtherReportsSince, insertReport } from '../repositories/reports';
import { lockUsers } from '../repositories/users';

const MAX_REPORTS_PER_DAY = 20;

/** Does not check visibility: someone who has blocked, unmatched or deleted their account can still be reported. */
export async function createReport(context: ServiceContext, reporterId: string, request: ReportRequest): Promise<void> {
  const { id = randomUUID(), targetId, reason, text } = request;
  if (targetId === reporterId) throw new ApiError(400, 'invalid_input', "You can't report yourself.");
  const now = context.clock.now();
  const sourceEvidence = await collectEvidence(context.pool, reporterId, request);
  const { evidence, photoCopies } = planPhotoCopies(sourceEvidence, randomUUID);
  const photoIds = photoCopies.map(({ copyId }) => copyId);
  const report = { id, reporterId, targetId, reason, text: text || null, evidence, photoIds };
  await scheduleOrphanDeletions(context, photoIds);

  // A refusal commits too, so that it leaves no scheduled deletion.
  const isWithinLimit = await runInTransaction(context.pool, async (db) => {
    const [, , otherReportCount] = await Promise.all([
      lockUsers(db, [reporterId, targetId]),
      cancelFileDeletions(db, photoIds),
      countOtherReportsSince(db, report, subHours(now, 24)),
    ]);
    if (otherReportCount >= MAX_REPORTS_PER_DAY) return false;
    // Copied before the commit, so that a killed process leaves no report without its photos.
    if (await insertReport(db, report, now)) await copyEvidencePhotos(context, photoCopies);
    return true;
  });
  if (!isWithinLimit) {
    const message = `You can send ${MAX_REPORTS_PER_DAY} reports a day. You can still block anyone.`;
    throw new ApiError(429, 'rate_limited', message);
  }
}
