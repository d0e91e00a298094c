import { serverEvents } from '@charmade/contract/events';

import type { ServerTransport } from '@/adapters/server-transport';

const LOCAL_PHOTO_ORIGIN = /http:\/\/localhost:\d+(?=\/v1\/photos\/)/g;

/**
 * The development server's photo URLs name localhost, which on a phone is the phone itself. This points
 * them at `apiUrl` in every reply and event.
 */
export function redirectPhotoUrls(transport: ServerTransport, apiUrl: string): ServerTransport {
  const replaceOrigin = (data: unknown): unknown =>
    JSON.parse(JSON.stringify(data).replace(LOCAL_PHOTO_ORIGIN, apiUrl));

  transport.http.interceptors.response.use((response) => ({ ...response, data: replaceOrigin(response.data) }));
  for (const name of Object.keys(serverEvents)) {
    // This listener runs before the app's, which then receive the same payload object.
    transport.socket.on(name, (payload) => Object.assign(payload as object, replaceOrigin(payload)));
  }
  return transport;
}
