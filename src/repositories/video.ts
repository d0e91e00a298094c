import type { SignalingChannel } from '@/adapters/video-room';
import type { SocketClient } from '@/repositories/socket-client';

export function createSignalingChannel(socket: SocketClient): SignalingChannel {
  return {
    joinRoom: (roomName) => socket.sendEvent('video:join', { roomName }),
    sendSignal: (roomName, signal) => socket.sendEvent('video:signal', { roomName, signal }),
    subscribeToSignals: (roomName, listener) =>
      socket.subscribeToEvent('video:signal', (payload) => payload.roomName === roomName && listener(payload.signal)),
    subscribeToReconnect: (listener) => socket.subscribeToConnect(listener),
  };
}
