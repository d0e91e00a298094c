import { emptyReplySchema } from '@charmade/contract/primitives';
import type { ReportRequest } from '@charmade/contract/reports';

import type { ApiClient } from '@/repositories/api-client';

export async function createReport(api: ApiClient, report: ReportRequest): Promise<void> {
  await api.sendRequest('POST', '/reports', emptyReplySchema, { data: report });
}
