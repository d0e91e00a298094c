import { useRouter } from 'expo-router';

import { useHomePath } from '@/hooks/use-home-path';

/** Returns a function that goes back, or to the first screen when a link opened the current one. */
export function useGoBack(): () => void {
  const router = useRouter();
  const homePath = useHomePath();
  return () => (router.canGoBack() ? router.back() : router.replace(homePath));
}
