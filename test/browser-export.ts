import path from 'node:path';

import type { SessionTokens } from '@charmade/contract/sessions';
import fastifyStatic from '@fastify/static';
import type { BrowserContext } from '@playwright/test';
import type { FastifyInstance } from 'fastify';

import { TOKENS_KEY } from '../src/adapters/token-store';

const EXPORT_DIRECTORY = path.resolve(import.meta.dirname, '../dev/browser/dist');

/** Serves the output of `npm run export:browser`. A path without a file extension is a link into the app. */
export function serveBrowserExport(app: FastifyInstance): void {
  app.register(fastifyStatic, { root: EXPORT_DIRECTORY, serve: false });
  app.get<{ Params: { '*': string } }>('/*', { config: { access: 'public' } }, (request, reply) => {
    const filePath = request.params['*'];
    return reply.sendFile(path.extname(filePath) ? filePath : 'index.html');
  });
}

/** Stores `tokens` before each tab's first load only, so a sign-out survives a reload. */
export async function storeSessionTokens(context: BrowserContext, tokens: SessionTokens): Promise<void> {
  await context.addInitScript(`
    if (location.protocol === 'http:' && !sessionStorage.getItem('has-loaded')) {
      sessionStorage.setItem('has-loaded', 'true');
      sessionStorage.setItem('secure.${TOKENS_KEY}', ${JSON.stringify(JSON.stringify(tokens))});
    }`);
}
