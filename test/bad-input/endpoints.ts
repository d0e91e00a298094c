import { clientEvents } from '@charmade/contract/events';
import type { RouteOptions } from 'fastify';
import { z } from 'zod';

import type { HttpMethod } from '../http';
import type { TestSocket } from '../sockets';
import type { AdminClient } from '../staff';
import type { TestUser } from '../users';

interface Clients {
  user: TestUser;
  socket: TestSocket;
  moderator: AdminClient;
  scheduler: AdminClient;
}

/** A route or a socket event, behind one interface. */
interface Endpoint {
  name: string;
  /** An object schema with a key for each part of the input: `params`, `querystring`, `body` or `payload`. */
  schema: z.ZodObject;
  sendInput(clients: Clients, input: Record<string, unknown>): Promise<{ hasServerFailed: boolean }>;
}

const INPUT_PARTS = ['params', 'querystring', 'body'];
const FAILURE_CODES = ['internal_error', 'unavailable'];

function encodeFields(fields: unknown): URLSearchParams {
  const entries = Object.entries(fields ?? {}).filter(([, value]) => value !== undefined);
  return new URLSearchParams(entries.map(([key, value]): [string, string] => [key, String(value)]));
}

function createRouteEndpoint({ method, url, schema = {} }: RouteOptions): Endpoint {
  return {
    name: `${method} ${url}`,
    schema: z.object(Object.fromEntries(Object.entries(schema).filter(([part]) => INPUT_PARTS.includes(part)))),
    async sendInput(clients, { params, querystring, body }) {
      const pathname = url.replace(/:(\w+)/g, (_match, key) =>
        encodeURIComponent(encodeFields(params).get(key) || '-'),
      );
      const path = `${pathname.replace(/^\/\w+/, '')}?${encodeFields(querystring)}`;
      if (url.startsWith('/v1')) {
        const { status } = await clients.user.sendRequest(method as HttpMethod, path, body);
        return { hasServerFailed: status >= 500 };
      }
      const staff = url.startsWith('/admin/rush') ? clients.scheduler : clients.moderator;
      const fields = Object.fromEntries(encodeFields(body));
      const { status } = await (method === 'GET' ? staff.getPage(path) : staff.submitForm(path, fields));
      return { hasServerFailed: status >= 500 };
    },
  };
}

function createEventEndpoint(name: string, payloadSchema: z.ZodType): Endpoint {
  return {
    name,
    schema: z.object({ payload: payloadSchema }),
    async sendInput({ socket }, { payload }) {
      const acknowledgement = await socket.sendEvent(name, payload);
      return { hasServerFailed: !acknowledgement.ok && FAILURE_CODES.includes(acknowledgement.code) };
    },
  };
}

/** Lists every socket event, and every one of `routes` that takes input. */
export function listEndpoints(routes: RouteOptions[]): Endpoint[] {
  return [
    ...routes.filter(({ method }) => method !== 'HEAD').map(createRouteEndpoint),
    ...Object.entries(clientEvents).map(([name, { payload }]) => createEventEndpoint(name, payload)),
  ].filter(({ schema }) => Object.keys(schema.shape).length > 0);
}
