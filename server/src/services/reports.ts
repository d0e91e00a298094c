import { randomUUID } from 'node:crypto';

import type { ReportRequest } from '@charmade/contract/reports';
import { subHours } from 'date-fns';

import type { ServiceContext } from './context';
import { collectEvidence, copyEvidencePhotos } from './evidence';
import { ApiError } from '../lib/api-error';
import { planPhotoCopies } from '../lib/evidence';
import { runInTransaction } from '../repositories/database';
import { countReportsSince, insertReport } from '../repositories/reports';
import { lockUsers } from '../repositories/users';

const MAX_REPORTS_PER_DAY = 20;

/** Does not check visibility: someone who has blocked, unmatched or deleted their account can still be reported. */
export async function createReport(context: ServiceContext, reporterId: string, request: ReportRequest): Promise<void> {
  const { id = randomUUID(), targetId, reason, text } = request;
  if (targetId === reporterId) throw new ApiError(400, 'invalid_input', "You can't report yourself.");
  const now = context.clock.now();

  await runInTransaction(context.pool, async (db) => {
    await lockUsers(db, [reporterId, targetId]);
    const { evidence, photoCopies } = planPhotoCopies(await collectEvidence(db, reporterId, request), randomUUID);
    const photoIds = photoCopies.map(({ copyId }) => copyId);
    const isNew = await insertReport(
      db,
      { id, reporterId, targetId, reason, text: text || null, evidence, photoIds },
      now,
    );
    if (!isNew) return;

    // Counted after the insert, so that repeating the last allowed report still succeeds.
    if ((await countReportsSince(db, reporterId, subHours(now, 24))) > MAX_REPORTS_PER_DAY) {
      throw new ApiError(
        429,
        'rate_limited',
        `You can send ${MAX_REPORTS_PER_DAY} reports a day. You can still block anyone.`,
      );
    }
    db.afterCommit(() => copyEvidencePhotos(context, photoCopies));
  });
}
