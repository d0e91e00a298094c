import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Refetches after a change on the server. A request in flight may predate the change, so it is cancelled first. */
export async function refetchQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
