import type { ClientEventPayload } from '@charmade/contract/events';
import type { GameSnapshot } from '@charmade/contract/games';
import {
  type QueryKey,
  replaceEqualDeep,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { useOnSocketConnect, useSocketEvent } from '@/hooks/use-socket';
import { isGameOver } from '@/lib/game-phases';
import { hasErrorCode } from '@/lib/request-error';
import { selectNewerSnapshot } from '@/lib/snapshots';
import { type GameCommandName, getGame, sendGameCommand } from '@/repositories/games';
import { ACCOUNT_QUERY_KEY } from '@/stores/account-cache';
import { recordServerTime } from '@/stores/server-clock';
import { showErrorToast } from '@/stores/toasts';

// A double tap, or a tap that crossed a deadline on its way. The next snapshot explains it better than an error.
const STALE_COMMAND_CODES = [
  'already_joined',
  'already_swapped',
  'already_advanced',
  'already_chosen',
  'wrong_phase',
  'wrong_round',
  'wrong_role',
];

export function getGameQueryKey(gameId: string): QueryKey {
  return ['game', gameId];
}

/** The viewer's latest snapshot, whether it came by REST or by socket. */
export function useGame(gameId: string): UseQueryResult<GameSnapshot> {
  const { api, queryClient } = useAppServices();
  const queryKey = getGameQueryKey(gameId);
  const query = useQuery({
    queryKey,
    async queryFn() {
      const snapshot = await getGame(api, gameId);
      recordServerTime(snapshot.serverTime);
      return snapshot;
    },
    structuralSharing: (cached, received) =>
      replaceEqualDeep(cached, selectNewerSnapshot(cached as GameSnapshot | undefined, received as GameSnapshot)),
    staleTime: 0,
    gcTime: 0,
  });

  useSocketEvent('game:state', (snapshot) => {
    if (snapshot.gameId !== gameId) return;
    recordServerTime(snapshot.serverTime);
    queryClient.setQueryData(queryKey, snapshot);
  });
  useOnSocketConnect(() => void query.refetch());

  // The account's `activeGameId` clears when the game ends or the member has chosen.
  const isReleased = query.data && (isGameOver(query.data.phase) || Boolean(query.data.decision?.ownChoice));
  useEffect(() => {
    if (isReleased) void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
  }, [isReleased, queryClient]);

  return query;
}

export function useGameCommand<Name extends GameCommandName>(
  name: Name,
): UseMutationResult<void, Error, ClientEventPayload<Name>> {
  const { socket, queryClient } = useAppServices();
  return useMutation({
    mutationFn: (payload) =>
      sendGameCommand(socket, name, payload).catch((error: unknown) => {
        if (!hasErrorCode(error, ...STALE_COMMAND_CODES)) throw error;
        return queryClient.invalidateQueries({ queryKey: getGameQueryKey(payload.gameId) });
      }),
    onError: (error) => showErrorToast(error),
  });
}
