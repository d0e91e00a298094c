import type { ClientEventPayload, ClientEventReply } from '@charmade/contract/events';
import { type gameClientEvents, type GameSnapshot, gameSnapshotSchema } from '@charmade/contract/games';

import type { ApiClient } from '@/repositories/api-client';
import type { SocketClient } from '@/repositories/socket-client';

export type GameCommandName = Exclude<keyof typeof gameClientEvents, 'game:heartbeat' | 'game:leave'>;

export function getGame(api: ApiClient, gameId: string): Promise<GameSnapshot> {
  return api.sendRequest('GET', `/games/${gameId}`, gameSnapshotSchema);
}

export async function sendGameCommand<Name extends GameCommandName>(
  socket: SocketClient,
  name: Name,
  payload: ClientEventPayload<Name>,
): Promise<void> {
  await socket.sendEvent(name, payload);
}

export function sendHeartbeat(socket: SocketClient, gameId: string): Promise<ClientEventReply<'game:heartbeat'>> {
  return socket.sendEvent('game:heartbeat', { gameId });
}
