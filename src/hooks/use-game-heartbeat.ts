import { type GameSnapshot, HEARTBEAT_INTERVAL_MS } from '@charmade/contract/games';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAppServices } from '@/hooks/use-app-services';
import { getGameQueryKey } from '@/hooks/use-game';
import { useIsSocketConnected } from '@/hooks/use-socket';
import { sendHeartbeat } from '@/repositories/games';

// Socket.IO's own pings notice a silent drop too late to return within the 20 s that a game allows.
const SILENCE_TIMEOUT_MS = 5_000;

export type GameConnection = 'connected' | 'self_reconnecting' | 'partner_reconnecting';

/** Sends heartbeats while `isEnabled`, and fetches the snapshot again when a reply names a newer version. */
export function useGameHeartbeat(gameId: string, isEnabled: boolean): GameConnection {
  const { socket, queryClient } = useAppServices();
  const isSocketConnected = useIsSocketConnected();
  const [isPartnerConnected, setIsPartnerConnected] = useState(true);

  useEffect(() => {
    if (!isEnabled || !isSocketConnected) return;
    const queryKey = getGameQueryKey(gameId);
    let silenceTimer: ReturnType<typeof setTimeout> | undefined;

    async function exchangeHeartbeat(): Promise<void> {
      if (silenceTimer === undefined) silenceTimer = setTimeout(socket.reconnect, SILENCE_TIMEOUT_MS);
      const reply = await sendHeartbeat(socket, gameId).catch(() => null);
      clearTimeout(silenceTimer);
      silenceTimer = undefined;
      if (!reply) return;
      setIsPartnerConnected(reply.isPartnerConnected);
      const knownVersion = queryClient.getQueryData<GameSnapshot>(queryKey)?.version ?? 0;
      if (reply.version > knownVersion) await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }

    void exchangeHeartbeat();
    const heartbeatTimer = setInterval(exchangeHeartbeat, HEARTBEAT_INTERVAL_MS);
    // Android stops timers while the activity is paused.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && exchangeHeartbeat());
    return () => {
      clearInterval(heartbeatTimer);
      clearTimeout(silenceTimer);
      subscription.remove();
    };
  }, [gameId, isEnabled, isSocketConnected, queryClient, socket]);

  if (!isSocketConnected) return 'self_reconnecting';
  return isPartnerConnected ? 'connected' : 'partner_reconnecting';
}
