import { AxiosError, type AxiosResponse, create as createAxios, type InternalAxiosRequestConfig } from 'axios';

import type { ServerTransport } from '@/adapters/server-transport';

import { InMemorySocket } from './in-memory-socket';

/** Answers the app's requests with replies that a test has set. A route without one fails as a lost connection. */
export class FakeTransport implements ServerTransport {
  readonly socket = new InMemorySocket().setMaxListeners(0);
  readonly http = createAxios({ adapter: (config) => this.answerRequest(config), transformRequest: [] });
  /** Every request that the app has sent, oldest first. */
  readonly sentRequests: { route: string; body: unknown }[] = [];
  private readonly replies = new Map<string, { data: unknown; status: number }>();

  /** `route` is a method and a path, such as `GET /me`. */
  setReply(route: string, data: unknown, status = 200): this {
    this.replies.set(route, { data, status });
    return this;
  }

  private async answerRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    this.sentRequests.push({ route, body: config.data });
    const reply = this.replies.get(route);
    if (!reply) throw new AxiosError(`No reply is set for ${route}`, AxiosError.ERR_NETWORK, config);
    const response = { ...reply, statusText: '', headers: {}, config };
    if (reply.status >= 400)
      throw new AxiosError(`${route} failed`, AxiosError.ERR_BAD_REQUEST, config, null, response);
    return response;
  }
}
