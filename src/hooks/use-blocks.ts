import type { Block } from '@charmade/contract/blocks';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { CURSOR_PAGING_OPTIONS, listPageItems } from '@/lib/pages';
import type { ApiClient } from '@/repositories/api-client';
import { blockUser, listBlocks, unblockUser, unmatchPartner } from '@/repositories/blocks';
import { CONVERSATIONS_QUERY_KEY } from '@/stores/conversation-cache';
import {
  CANDIDATES_QUERY_KEY,
  PROFILES_QUERY_KEY,
  removeCachedCandidate,
  SPARKS_QUERY_KEY,
} from '@/stores/discovery-cache';

const BLOCKS_QUERY_KEY = ['blocks'];
const VISIBILITY_QUERY_KEYS = [
  BLOCKS_QUERY_KEY,
  CANDIDATES_QUERY_KEY,
  CONVERSATIONS_QUERY_KEY,
  PROFILES_QUERY_KEY,
  SPARKS_QUERY_KEY,
];

/** Its variable is a user id, or the conversation id of an unmatch. */
type VisibilityMutation = UseMutationResult<void, Error, string>;

function useVisibilityMutation(sendChange: (api: ApiClient, id: string) => Promise<void>): VisibilityMutation {
  const { api } = useAppServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => sendChange(api, id),
    onSuccess() {
      for (const queryKey of VISIBILITY_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useBlockUser(): VisibilityMutation {
  const queryClient = useQueryClient();
  return useVisibilityMutation(async (api, userId) => {
    await blockUser(api, userId);
    // The card must not stay on top of the deck while the list is fetched again.
    removeCachedCandidate(queryClient, userId);
  });
}

export function useUnblockUser(): VisibilityMutation {
  return useVisibilityMutation(unblockUser);
}

export function useUnmatchPartner(): VisibilityMutation {
  return useVisibilityMutation(unmatchPartner);
}

export function useBlocks(): UseInfiniteQueryResult<Block[]> {
  const { api } = useAppServices();
  return useInfiniteQuery({
    queryKey: BLOCKS_QUERY_KEY,
    queryFn: ({ pageParam }) => listBlocks(api, pageParam),
    ...CURSOR_PAGING_OPTIONS,
    select: ({ pages }) => listPageItems(pages),
  });
}
