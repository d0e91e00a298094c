import { useAppServices } from '@/hooks/use-app-services';
import { revokeSession } from '@/repositories/sessions';

/** Returns a function that signs out at once, also while offline. */
export function useSignOut(): () => Promise<void> {
  const { api, tokenStore, endSession } = useAppServices();
  return () => {
    const tokens = tokenStore.getTokens();
    // A refresh token that could not be revoked is erased from the phone all the same, and expires unused.
    if (tokens) revokeSession(api, tokens).catch(() => {});
    return endSession();
  };
}
