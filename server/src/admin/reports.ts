import { pageQuerySchema } from '@charmade/contract/pages';
import { idParamsSchema } from '@charmade/contract/primitives';
import { z } from 'zod';

import { MODERATOR_ACCESS } from './guard';
import { MODERATION_LABELS } from './labels';
import { getMemberPath } from './members';
import { redirectWithNotice, renderPage } from './pages';
import { reportStateSchema } from '../lib/moderation';
import type { RoutePlugin } from '../routes/route-plugin';
import { listReportQueue, resolveReport } from '../services/report-queue';

const queueQuerySchema = pageQuerySchema.extend({ state: reportStateSchema.default('open') });
const resolutionSchema = z.object({ state: reportStateSchema.exclude(['open']) });

export const reportPages: RoutePlugin = async (app, { context }) => {
  app.get(
    '/reports',
    { config: MODERATOR_ACCESS, schema: { querystring: queueQuerySchema } },
    async (request, reply) => {
      const { state, cursor } = request.query;
      const page = await listReportQueue(context, state, cursor);
      return renderPage(reply, 'report-queue', {
        title: 'Reports queue',
        labels: MODERATION_LABELS,
        state,
        cursor,
        page,
      });
    },
  );

  app.post(
    '/reports/:id/resolution',
    { config: MODERATOR_ACCESS, schema: { params: idParamsSchema, body: resolutionSchema } },
    async (request, reply) => {
      const { state } = request.body;
      const targetId = await resolveReport(context, request.staff, request.params.id, state);
      return redirectWithNotice(reply, getMemberPath(targetId), `Marked the report as ${state}.`);
    },
  );
};
