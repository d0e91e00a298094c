import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useSocketEvent } from '@/hooks/use-socket';

export default function DiscoveryHost(): ReactNode {
  const queryClient = useQueryClient();
  useSocketEvent('sparks:changed', () => void queryClient.invalidateQueries({ queryKey: ['sparks'] }));
  return null;
}
