import { APP_VERSION_HEADER } from '@charmade/contract/transport';
import { type AxiosInstance, create as createAxios } from 'axios';
import { io } from 'socket.io-client';

const REQUEST_TIMEOUT_MS = 8_000;
const SOCKET_CONNECT_TIMEOUT_MS = 5_000;
// With the connect timeout, this leaves several attempts within the 20 s after which a game is abandoned.
const MAX_RECONNECT_DELAY_MS = 2_000;

/** The part of Socket.IO's client that the app uses. */
export interface TransportSocket {
  auth: unknown;
  readonly connected: boolean;
  /** True while Socket.IO reconnects by itself. */
  readonly active: boolean;
  connect(): unknown;
  disconnect(): unknown;
  on(name: string, listener: (payload: unknown) => void): unknown;
  off(name: string, listener: (payload: unknown) => void): unknown;
  emitWithAck(name: string, payload: unknown): Promise<unknown>;
}

export interface ServerTransport {
  http: AxiosInstance;
  socket: TransportSocket;
}

export function createServerTransport(apiUrl: string, appVersion: string): ServerTransport {
  const serverUrl = apiUrl.trim().replace(/\/+$/, '');
  return {
    http: createAxios({
      baseURL: `${serverUrl}/v1`,
      timeout: REQUEST_TIMEOUT_MS,
      headers: { [APP_VERSION_HEADER]: appVersion },
      transitional: { clarifyTimeoutError: true },
    }),
    socket: io(serverUrl, {
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      timeout: SOCKET_CONNECT_TIMEOUT_MS,
      ackTimeout: REQUEST_TIMEOUT_MS,
      reconnectionDelay: MAX_RECONNECT_DELAY_MS / 4,
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    }),
  };
}
