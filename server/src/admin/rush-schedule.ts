import { idParamsSchema } from '@charmade/contract/primitives';
import { tz } from '@date-fns/tz';
import { format } from 'date-fns';

import { createErrorPageHandler } from './error-pages';
import { SCHEDULER_ACCESS } from './guard';
import { HOME_PAGES, redirectWithNotice, renderPage } from './pages';
import { FORM_OPTIONS, parseRushForm, rushFormSchema, toRushForm } from './rush-form';
import { DEFAULT_DATE_SECONDS, getRushSessionState } from '../lib/rush-sessions';
import type { RoutePlugin } from '../routes/route-plugin';
import {
  cancelRushSession,
  createRushSession,
  editRushSession,
  getEditableRushSession,
  listRushSchedule,
} from '../services/rush-schedule';

const SCHEDULE_PAGE = HOME_PAGES.scheduler;
const NEW_SESSION_TITLE = 'New session';
const EDIT_SESSION_TITLE = 'Edit session';

function formatSessionTime(time: Date, timeZone: string): string {
  return format(time, 'EEE d MMM yyyy, HH:mm', { in: tz(timeZone) });
}

export const rushSchedulePages: RoutePlugin = async (app, { context }) => {
  app.get('/rush', { config: SCHEDULER_ACCESS }, async (_request, reply) => {
    const rows = await listRushSchedule(context);
    const sessions = rows.map((row) => ({ ...row, state: getRushSessionState(row, context.clock.now()) }));
    const form = { timeZone: rows.at(-1)?.timeZone, dateSeconds: DEFAULT_DATE_SECONDS };
    return renderPage(reply, 'rush-schedule', {
      title: SCHEDULE_PAGE.title,
      sessions,
      form,
      formatSessionTime,
      ...FORM_OPTIONS,
    });
  });

  app.post(
    '/rush',
    {
      config: SCHEDULER_ACCESS,
      schema: { body: rushFormSchema },
      errorHandler: createErrorPageHandler('rush-session', NEW_SESSION_TITLE, FORM_OPTIONS),
    },
    async (request, reply) => {
      await createRushSession(context, request.staff, parseRushForm(request.body));
      return redirectWithNotice(reply, SCHEDULE_PAGE.path, 'Session scheduled.');
    },
  );

  app.get('/rush/:id', { config: SCHEDULER_ACCESS, schema: { params: idParamsSchema } }, async (request, reply) => {
    const session = await getEditableRushSession(context, context.pool, request.params.id);
    return renderPage(reply, 'rush-session', { title: EDIT_SESSION_TITLE, form: toRushForm(session), ...FORM_OPTIONS });
  });

  app.post(
    '/rush/:id',
    {
      config: SCHEDULER_ACCESS,
      schema: { params: idParamsSchema, body: rushFormSchema },
      errorHandler: createErrorPageHandler('rush-session', EDIT_SESSION_TITLE, FORM_OPTIONS),
    },
    async (request, reply) => {
      await editRushSession(context, request.staff, request.params.id, parseRushForm(request.body));
      return redirectWithNotice(reply, SCHEDULE_PAGE.path, 'Session saved.');
    },
  );

  app.post(
    '/rush/:id/cancel',
    { config: SCHEDULER_ACCESS, schema: { params: idParamsSchema } },
    async (request, reply) => {
      await cancelRushSession(context, request.staff, request.params.id);
      return redirectWithNotice(reply, SCHEDULE_PAGE.path, 'Session cancelled.');
    },
  );
};
