import { useAccount } from '@/hooks/use-account';

/** Returns those of `interests` that the signed-in member has too. */
export function useSharedInterests(interests: string[]): string[] {
  const ownInterests: string[] = useAccount().data?.profile?.interests ?? [];
  return interests.filter((interest) => ownInterests.includes(interest));
}
