import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import ChatSync from '@/components/conversations/chat-sync';
import DiscoveryHost from '@/components/discovery/discovery-host';
import InviteHost from '@/components/invites/invite-host';
import MatchHost from '@/components/matches/match-host';
import BannerHost from '@/components/notifications/banner-host';
import { useGoldSync } from '@/hooks/use-gold-sync';
import { useSocketConnection } from '@/hooks/use-socket';

// A link to any member screen has the tabs underneath it.
export const unstable_settings = { anchor: '(tabs)' };

// Leaving a game or a Hello asks first, so neither can be swiped away.
const LIVE_SCREEN_OPTIONS = { gestureEnabled: false, animation: 'fade' } as const;

export default function MemberLayout(): ReactNode {
  useSocketConnection();
  useGoldSync();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="games/[id]" options={LIVE_SCREEN_OPTIONS} />
        <Stack.Screen name="hellos/[id]" options={LIVE_SCREEN_OPTIONS} />
        <Stack.Screen name="matches/[id]" options={{ animation: 'fade' }} />
      </Stack>
      <ChatSync />
      <InviteHost />
      <MatchHost />
      <DiscoveryHost />
      <BannerHost />
    </>
  );
}
