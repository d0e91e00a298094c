import type { RushLobby, RushSession } from '@charmade/contract/rush';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { useOnSocketConnect, useSocketEvent } from '@/hooks/use-socket';
import { getRushLobby, saveCheckIn } from '@/repositories/rush';
import { refetchQueries } from '@/stores/query-refetch';
import { recordServerTime } from '@/stores/server-clock';

const RUSH_QUERY_KEY = ['rush'];

// Events keep the lobby current. Polling only recovers from a lost event or a failed request.
const LIVE_QUERY_OPTIONS = { staleTime: 0, refetchInterval: 20_000 };

/** Reads the lobby while the caller's screen is showing. With `isLive`, also each time that screen comes back. */
export function useRushLobby({ isLive = false } = {}): UseQueryResult<RushLobby> {
  const { api, queryClient } = useAppServices();
  const invalidateLobby = (): void => void refetchQueries(queryClient, RUSH_QUERY_KEY);
  useSocketEvent('rush:changed', invalidateLobby);
  useOnSocketConnect(invalidateLobby);

  return useQuery({
    queryKey: RUSH_QUERY_KEY,
    async queryFn() {
      const lobby = await getRushLobby(api);
      recordServerTime(lobby.serverTime);
      return lobby;
    },
    enabled: useIsFocused(),
    ...(isLive && LIVE_QUERY_OPTIONS),
  });
}

type CheckInMutation = UseMutationResult<RushLobby, Error, void>;

function useCheckInMutation(sessionId: string, isCheckedIn: boolean): CheckInMutation {
  const { api, queryClient } = useAppServices();
  return useMutation({
    mutationFn: () => saveCheckIn(api, sessionId, isCheckedIn),
    async onSuccess(lobby) {
      await queryClient.cancelQueries({ queryKey: RUSH_QUERY_KEY });
      // A sign-out during the request has emptied the cache, which must stay empty.
      queryClient.setQueryData<RushLobby>(RUSH_QUERY_KEY, (cachedLobby) => cachedLobby && lobby);
    },
  });
}

/** Checks in on request, and by itself when the member is back on this screen after a date. */
export function useRushCheckIn(session: RushSession, activeGameId: string | null): CheckInMutation {
  const mutation = useCheckInMutation(session.id, true);
  const { mutate } = mutation;
  const isFocused = useIsFocused();
  const isBetweenDates = session.state === 'open' && session.checkInState === 'paired' && activeGameId === null;

  useEffect(() => {
    if (isFocused && isBetweenDates) mutate();
  }, [isFocused, isBetweenDates, mutate]);

  return mutation;
}

export function useRushCheckOut(sessionId: string): CheckInMutation {
  return useCheckInMutation(sessionId, false);
}
