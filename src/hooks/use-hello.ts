import type { HelloSnapshot } from '@charmade/contract/hellos';
import type { Choice } from '@charmade/contract/private-choices';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import { useAppServices } from '@/hooks/use-app-services';
import { useOnSocketConnect, useSocketEvent } from '@/hooks/use-socket';
import { selectNewerSnapshot } from '@/lib/snapshots';
import { getHello, submitHelloChoice } from '@/repositories/hellos';
import { recordServerTime } from '@/stores/server-clock';

const MIN_POLL_INTERVAL_MS = 1_000;
const MAX_POLL_INTERVAL_MS = 10_000;

function getHelloQueryKey(helloId: string): string[] {
  return ['hellos', helloId];
}

/** Makes up for a lost event: the next fetch comes no later than just after the countdown runs out. */
function getPollIntervalMs(hello: HelloSnapshot | undefined): number | false {
  if (!hello?.stateEndsAt) return false;
  const remainingMs = Math.max(0, differenceInMilliseconds(hello.stateEndsAt, hello.serverTime));
  return Math.min(remainingMs + MIN_POLL_INTERVAL_MS, MAX_POLL_INTERVAL_MS);
}

export function useHello(helloId: string): UseQueryResult<HelloSnapshot> {
  const { api, queryClient } = useAppServices();
  const queryKey = getHelloQueryKey(helloId);

  function receiveSnapshot(snapshot: HelloSnapshot): HelloSnapshot {
    recordServerTime(snapshot.serverTime);
    return selectNewerSnapshot(queryClient.getQueryData(queryKey), snapshot);
  }

  useSocketEvent('hello:state', (snapshot) => {
    if (snapshot.helloId === helloId) queryClient.setQueryData(queryKey, receiveSnapshot(snapshot));
  });
  useOnSocketConnect(() => void queryClient.invalidateQueries({ queryKey }));

  return useQuery({
    queryKey,
    queryFn: async () => receiveSnapshot(await getHello(api, helloId)),
    refetchInterval: ({ state }) => getPollIntervalMs(state.data),
    gcTime: 0,
  });
}

export function useSubmitHelloChoice(helloId: string): UseMutationResult<void, Error, Choice> {
  const { socket, queryClient } = useAppServices();
  return useMutation({
    mutationFn: (choice) => submitHelloChoice(socket, helloId, choice),
    // The choice may have been saved although its acknowledgement or snapshot was lost.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: getHelloQueryKey(helloId) }),
  });
}
