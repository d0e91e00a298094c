import { emptyReplySchema } from '@charmade/contract/primitives';
import { reportRequestSchema } from '@charmade/contract/reports';

import type { RoutePlugin } from './route-plugin';
import { createReport } from '../services/reports';

export const reportRoutes: RoutePlugin = async (app, { context }) => {
  app.post(
    '/reports',
    {
      config: { access: 'profile' },
      schema: {
        summary: 'Reports a user, and keeps a copy of their profile and of the attached chat, Hello or game.',
        body: reportRequestSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async (request) => {
      await createReport(context, request.userId, request.body);
      return {};
    },
  );
};
