import type { RoomAccess, VideoSignal } from '@charmade/contract/video';

import type { ServiceContext } from './context';
import { ApiError } from '../lib/api-error';
import { createIceConfiguration } from '../lib/ice-configuration';
import { findVideoPlayer, type VideoPlayer } from '../repositories/video';

/** A room's name is its game's id. Throws a 404 for anyone but the two players of a live game. */
async function getRoomPlayer(context: ServiceContext, userId: string, roomName: string): Promise<VideoPlayer> {
  const player = await findVideoPlayer(context.pool, userId, roomName);
  if (!player) throw new ApiError(404, 'room_not_found', 'This call has ended.');
  return player;
}

export async function joinVideoRoom(context: ServiceContext, userId: string, roomName: string): Promise<RoomAccess> {
  const { partnerId } = await getRoomPlayer(context, userId, roomName);
  return {
    isOfferer: userId < partnerId,
    iceConfiguration: createIceConfiguration(context.config.turn, userId, context.clock.now()),
  };
}

export async function relayVideoSignal(
  context: ServiceContext,
  userId: string,
  roomName: string,
  signal: VideoSignal,
): Promise<void> {
  const { partnerId, hasJoined } = await getRoomPlayer(context, userId, roomName);
  // The partner's app answers any signal with its addresses and its media.
  if (!hasJoined) throw new ApiError(409, 'wrong_phase', 'Join the game first.');
  // A sender that gets no reply repeats its signal, so delivery need not be guaranteed.
  context.emitter.emitToPlayer(partnerId, 'video:signal', { roomName, signal });
}
