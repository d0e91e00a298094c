import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { getSupportEmail } from '@/repositories/accounts';

export function useSupportEmail(): UseQueryResult<string> {
  const { api } = useAppServices();
  return useQuery({ queryKey: ['support-email'], queryFn: () => getSupportEmail(api) });
}
