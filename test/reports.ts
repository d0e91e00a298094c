import { randomUUID } from 'node:crypto';

import type { ReportRequest } from '@charmade/contract/reports';

import type { TestUser } from './users';

/** Reports `target`, for harassment unless `fields` says otherwise. Returns the report's id. */
export async function createTestReport(
  reporter: TestUser,
  target: { id: string },
  fields: Partial<ReportRequest> = {},
): Promise<string> {
  const report = { id: randomUUID(), targetId: target.id, reason: 'harassment', ...fields };
  const reply = await reporter.sendRequest('POST', '/reports', report);
  if (reply.status !== 200) throw new Error(`POST /reports answered ${reply.status} ${reply.body.code}`);
  return report.id;
}
