import type { Invite, InviteAction, InviteRequest } from '@charmade/contract/invites';
import {
  type DefinedInitialDataOptions,
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { useOnSocketConnect, useSocketEvent } from '@/hooks/use-socket';
import { mergeInvite } from '@/lib/invites';
import { listRecentInvites, sendInvite, submitInviteAction } from '@/repositories/invites';
import type { AppServices } from '@/stores/app-services';
import { restoreInvite } from '@/stores/dismissed-invites';
import { recordServerTime } from '@/stores/server-clock';
import { showErrorToast } from '@/stores/toasts';

const INVITES_QUERY_KEY = ['invites'];
const PENDING_POLL_INTERVAL_MS = 5_000;

function getCachedInvites(queryClient: QueryClient): Invite[] {
  return queryClient.getQueryData<Invite[]>(INVITES_QUERY_KEY) ?? [];
}

function cacheInvite(queryClient: QueryClient, invite: Invite): void {
  recordServerTime(invite.serverTime);
  queryClient.setQueryData(INVITES_QUERY_KEY, mergeInvite(getCachedInvites(queryClient), invite));
}

function createInvitesQuery({ api, queryClient }: AppServices): DefinedInitialDataOptions<Invite[]> {
  return {
    queryKey: INVITES_QUERY_KEY,
    // The first fetch waits for the socket, so no invite can fall between the reply and the first event.
    initialData: [],
    async queryFn() {
      const previousInvites = getCachedInvites(queryClient);
      const fetchedInvites = await listRecentInvites(api);
      if (fetchedInvites[0]) recordServerTime(fetchedInvites[0].serverTime);
      // An event that arrived during the request can be newer than the reply.
      const changedInvites = getCachedInvites(queryClient).filter((invite) => !previousInvites.includes(invite));
      return changedInvites.reduce(mergeInvite, fetchedInvites);
    },
  };
}

/** Keeps the cached invites current. Polling while one is pending makes up for a lost event. */
export function useInviteSync(): void {
  const services = useAppServices();
  const { refetch } = useQuery({
    ...createInvitesQuery(services),
    refetchInterval: ({ state }) =>
      state.data?.some((invite) => invite.state === 'pending') ? PENDING_POLL_INTERVAL_MS : false,
  });
  useSocketEvent('invite:state', (invite) => cacheInvite(services.queryClient, invite));
  useOnSocketConnect(() => void refetch());
}

/** The member's pending and recently closed invites, oldest first, as `useInviteSync` has cached them. */
export function useInvites(): Invite[] {
  return useQuery({ ...createInvitesQuery(useAppServices()), enabled: false }).data;
}

export function useSendInvite(): UseMutationResult<Invite, Error, InviteRequest> {
  const { api, queryClient } = useAppServices();
  return useMutation({
    mutationFn: (request) => sendInvite(api, request),
    onSuccess(invite) {
      // When the other person asked first, the reply is their invite, whose sheet must show again.
      restoreInvite(invite.id);
      cacheInvite(queryClient, invite);
    },
    onError: (error) => showErrorToast(error),
  });
}

export function useInviteAction(inviteId: string): UseMutationResult<Invite, Error, InviteAction> {
  const { api, queryClient } = useAppServices();
  return useMutation({
    mutationFn: (action) => submitInviteAction(api, inviteId, action),
    onSuccess: (invite) => cacheInvite(queryClient, invite),
    onError: () => void queryClient.invalidateQueries({ queryKey: INVITES_QUERY_KEY }),
  });
}
