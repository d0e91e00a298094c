import type { ServerEventName, ServerEventPayload } from '@charmade/contract/events';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useAppServices } from '@/hooks/use-app-services';

/** Keeps the socket connected while the caller is mounted. */
export function useSocketConnection(): void {
  const { socket } = useAppServices();
  useEffect(() => {
    socket.connect();
    return socket.disconnect;
  }, [socket]);
}

export function useIsSocketConnected(): boolean {
  const { socket } = useAppServices();
  return useSyncExternalStore(socket.subscribeToStatus, socket.isConnected);
}

export function useSocketEvent<Name extends ServerEventName>(
  name: Name,
  onEvent: (payload: ServerEventPayload<Name>) => void,
): void {
  const { socket } = useAppServices();
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => socket.subscribeToEvent(name, (payload) => handleEvent(payload)), [socket, name]);
}

/** Calls `onConnect` after each connect, and when the server has lost events, so the caller can fetch what it missed. */
export function useOnSocketConnect(onConnect: () => void): void {
  const { socket } = useAppServices();
  const handleConnect = useEffectEvent(onConnect);
  useEffect(() => socket.subscribeToConnect(() => handleConnect()), [socket]);
  useSocketEvent('events:lost', () => onConnect());
}
