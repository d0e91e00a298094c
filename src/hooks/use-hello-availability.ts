import { useQuery } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { useInvites } from '@/hooks/use-invites';
import { getHelloAvailability } from '@/repositories/hellos';

/** Whether the member can ask the stranger `userId` for a Hello. */
export function useHelloAvailability(userId: string): boolean {
  const { api } = useAppServices();
  const hasJustAsked = useInvites().some(({ direction, partner }) => direction === 'sent' && partner.id === userId);
  const { data: isAvailable = false } = useQuery({
    queryKey: ['hello-availability', userId],
    queryFn: () => getHelloAvailability(api, userId),
    // It depends on who is online, so each visit to the profile asks again.
    gcTime: 0,
  });
  return isAvailable && !hasJustAsked;
}
