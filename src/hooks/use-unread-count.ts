import { useQuery } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { getUnreadCount } from '@/repositories/conversations';
import { CONVERSATION_REFETCH_INTERVAL_MS, UNREAD_COUNT_QUERY_KEY } from '@/stores/conversation-cache';

export function useUnreadCount(): number {
  const { api } = useAppServices();
  const { data: unreadCount = 0 } = useQuery({
    queryKey: UNREAD_COUNT_QUERY_KEY,
    queryFn: ({ signal }) => getUnreadCount(api, signal),
    refetchInterval: CONVERSATION_REFETCH_INTERVAL_MS,
    meta: { isPersisted: true },
  });
  return unreadCount;
}
