import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import EmptyState from '@/components/ui/empty-state';
import ErrorState from '@/components/ui/error-state';
import LoadingState from '@/components/ui/loading-state';
import SafeScreen from '@/components/ui/safe-screen';
import { useAccount } from '@/hooks/use-account';
import { useAccountStage } from '@/hooks/use-account-stage';

/** Opens one route group at a time, so no link or back gesture reaches the screens of another stage. */
export default function RootNavigator(): ReactNode {
  const stage = useAccountStage();
  const { error, refetch } = useAccount();

  if (stage === 'loading' || stage === 'unreachable') {
    return (
      <SafeScreen>{stage === 'loading' ? <LoadingState /> : <ErrorState error={error} onRetry={refetch} />}</SafeScreen>
    );
  }

  if (stage === 'outdated') {
    return (
      <SafeScreen>
        <EmptyState
          icon="cellphone-arrow-down"
          title="Time for an update"
          message="Get the latest Charmade from your app store to keep playing. Your matches and chats will be waiting."
        />
      </SafeScreen>
    );
  }

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={stage === 'member'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'signed_out'}>
        <Stack.Screen name="(signed-out)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'age_gate'}>
        <Stack.Screen name="age-gate" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'profile_setup'}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'blocked'}>
        <Stack.Screen name="blocked" />
      </Stack.Protected>
      {/* Members read these under /settings. A game pushed from here would mount their layout a second time. */}
      <Stack.Protected guard={stage !== 'member'}>
        <Stack.Screen name="rules" />
        <Stack.Screen name="privacy" />
      </Stack.Protected>
    </Stack>
  );
}
