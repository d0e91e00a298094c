import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { formatDateOfBirth } from '@charmade/contract/age';
import { tz } from '@date-fns/tz';
import fastifyView from '@fastify/view';
import { format } from 'date-fns';
import { Eta } from 'eta';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { StaffRole } from '../lib/staff';

const NOTICE_COOKIE = 'staff_notice';

export const HOME_PAGES: Record<StaffRole, { path: string; title: string }> = {
  moderator: { path: '/admin/reports', title: 'Reports queue' },
  scheduler: { path: '/admin/rush', title: 'Rush schedule' },
};

function formatUtcTime(time: Date | string): string {
  return format(time, "d MMM yyyy, HH:mm 'UTC'", { in: tz('UTC') });
}

export async function registerViews(app: FastifyInstance): Promise<void> {
  await app.register(fastifyView, {
    engine: { eta: new Eta() },
    root: fileURLToPath(new URL('views', import.meta.url)),
    layout: 'layout.eta',
    production: true,
    defaultContext: { formatDateOfBirth, formatUtcTime, homePages: HOME_PAGES },
  });

  const stylesheet = await readFile(new URL('console.css', import.meta.url));
  app.get('/console.css', { config: { access: 'public' } }, (_request, reply) =>
    reply.type('text/css').send(stylesheet),
  );
}

/** Sends `views/<template>.eta` inside the layout, which shows `data.title` as the page's heading. */
export function renderPage(
  reply: FastifyReply,
  template: string,
  data: { title: string; [name: string]: unknown },
): FastifyReply {
  const { cookies, staff } = reply.request;
  const notice = cookies[NOTICE_COOKIE];
  if (notice) reply.clearCookie(NOTICE_COOKIE);
  return reply.view(template, { ...data, staff, notice, csrfToken: reply.generateCsrf() });
}

/** Answers a form by opening `path`, which shows `notice` once. */
export function redirectWithNotice(reply: FastifyReply, path: string, notice: string): FastifyReply {
  return reply.setCookie(NOTICE_COOKIE, notice).redirect(path, 303);
}
