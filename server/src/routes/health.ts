import { z } from 'zod';

import type { RoutePlugin } from './route-plugin';
import { pingDatabase } from '../repositories/health';

const response = { 200: z.object({ status: z.string() }) };

export const healthRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/health',
    { config: { access: 'public' }, schema: { summary: 'Reports that the process is running.', response } },
    async () => ({ status: 'ok' }),
  );

  app.get(
    '/ready',
    { config: { access: 'public' }, schema: { summary: 'Reports that the database answers.', response } },
    async () => {
      await pingDatabase(context.pool);
      return { status: 'ok' };
    },
  );
};
