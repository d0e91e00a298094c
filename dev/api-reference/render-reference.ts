import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { clientEvents, serverEvents } from '@charmade/contract/events';
import Fastify, { type RouteOptions } from 'fastify';
import prettier from 'prettier';
import type { z } from 'zod';

import { apiRoutes } from '../../server/src/routes/api';
import type { ServiceContext } from '../../server/src/services/context';
import { REPOSITORY_ROOT } from '../expo-cli';
import { createTypeFormatter, type TypeFormatter } from './type-formatter';

export const REFERENCE_PATH = path.join(REPOSITORY_ROOT, 'docs/api-reference.md');

interface RouteSchema {
  summary: string;
  querystring?: z.ZodType;
  body?: z.ZodType;
  response?: { 200?: z.ZodType };
}

async function listApiRoutes(): Promise<RouteOptions[]> {
  const routes: RouteOptions[] = [];
  const app = Fastify({ exposeHeadRoutes: false }).addHook('onRoute', (route) => void routes.push(route));
  // Only handlers use the context, and none runs here.
  await app.register(apiRoutes, { context: {} as ServiceContext });
  return routes.toSorted((a, b) => a.url.localeCompare(b.url, 'en'));
}

/** Names each schema that the contract exports: `userSummarySchema` becomes `UserSummary`. */
async function loadSchemaNames(): Promise<Map<unknown, string>> {
  const directory = path.join(REPOSITORY_ROOT, 'contract');
  const fileNames = (await readdir(directory)).filter((fileName) => /^[\w-]+\.ts$/.test(fileName));
  const modules: object[] = await Promise.all(fileNames.map((fileName) => import(path.join(directory, fileName))));
  return new Map(
    modules
      .flatMap((module) => Object.entries(module))
      .map(([name, value]) => [value, name.replace(/Schema$/, '').replace(/^./, (letter) => letter.toUpperCase())]),
  );
}

function renderCodeBlock(lines: string[]): string {
  return lines.length > 0 ? ['```ts', ...lines, '```'].join('\n') : '';
}

function renderRoute({ method, url, config, schema }: RouteOptions, formatter: TypeFormatter): string {
  const { summary, querystring, body, response } = schema as RouteSchema;
  const declarations = Object.entries({ Query: querystring, Body: body, Reply: response?.[200] }).flatMap(
    ([name, partSchema]) => (partSchema ? [`type ${name} = ${formatter.formatSchema(partSchema)};`] : []),
  );
  return `### ${method} ${url}\n\n${summary} Access: \`${config?.access ?? 'adult'}\`.\n\n${renderCodeBlock(declarations)}`;
}

/** Renders every route under `/v1` and every socket event, from their schemas, as Markdown. */
export async function renderApiReference(): Promise<string> {
  const formatter = createTypeFormatter(await loadSchemaNames());
  const { formatSchema } = formatter;
  const clientEventLines = Object.entries(clientEvents).map(
    ([name, { payload, reply }]) => `'${name}'(payload: ${formatSchema(payload)}): ${formatSchema(reply)};`,
  );
  const serverEventLines = Object.entries(serverEvents).map(([name, schema]) => `'${name}': ${formatSchema(schema)};`);

  const sections = [
    '# API reference',
    '`npm run docs:api` generates this page from the schemas. The [protocol](protocol.md) explains access levels, errors and the order of events.',
    '## Routes',
    'Every path is under `/v1`.',
    ...(await listApiRoutes()).map((route) => renderRoute(route, formatter)),
    '## Events from the client',
    'The return type lists the fields that a successful acknowledgement adds to `{ ok: true }`.',
    renderCodeBlock(['interface ClientEvents {', ...clientEventLines, '}']),
    '## Events from the server',
    renderCodeBlock(['interface ServerEvents {', ...serverEventLines, '}']),
    '## Types',
    '`Id` is a UUID, `Timestamp` an ISO 8601 time in UTC, and `CalendarDate` is `YYYY-MM-DD`.',
    renderCodeBlock(formatter.listDeclarations()),
  ];
  const options = await prettier.resolveConfig(REFERENCE_PATH);
  return prettier.format(sections.join('\n\n'), { ...options, parser: 'markdown' });
}
