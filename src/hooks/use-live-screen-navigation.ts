import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useAccount } from '@/hooks/use-account';
import { useInvites } from '@/hooks/use-invites';
import { useIsLiveScreenOpen } from '@/hooks/use-is-live-screen-open';
import { useOnSocketConnect, useSocketEvent } from '@/hooks/use-socket';

/** Opens each of the member's games and Hellos once, so someone who has left its screen is never pulled back. */
export function useLiveScreenNavigation(): void {
  const router = useRouter();
  const pathname = usePathname();
  const isLiveScreenOpen = useIsLiveScreenOpen();
  const { refetch: refetchAccount } = useAccount();
  const acceptedInviteId = useInvites().findLast(({ state }) => state === 'accepted')?.id;
  const openedPaths = useRef(new Set<string>());

  function openLiveScreen(path: `/games/${string}` | `/hellos/${string}`): void {
    if (openedPaths.current.has(path)) return;
    openedPaths.current.add(path);
    Keyboard.dismiss();
    if (isLiveScreenOpen || pathname.startsWith('/matches/')) router.replace(path);
    else router.push(path);
  }

  // The cached account can name a game that ended while the app was closed, so only a new reply counts.
  async function openActiveScreen(): Promise<void> {
    const { data: account, isSuccess } = await refetchAccount();
    if (!isSuccess) return;
    if (account.activeGameId) openLiveScreen(`/games/${account.activeGameId}`);
    if (account.activeHelloId) openLiveScreen(`/hellos/${account.activeHelloId}`);
  }

  // A link opens a live screen without passing through `openLiveScreen`.
  useEffect(() => {
    if (isLiveScreenOpen) openedPaths.current.add(pathname);
  }, [isLiveScreenOpen, pathname]);

  useSocketEvent('game:state', ({ gameId, phase }) => {
    if (phase === 'waiting') openLiveScreen(`/games/${gameId}`);
  });

  useSocketEvent('hello:state', ({ helloId, state }) => {
    if (state === 'active') openLiveScreen(`/hellos/${helloId}`);
  });

  useOnSocketConnect(() => void openActiveScreen());

  // Covers an invite that was accepted while the socket was down, or whose first snapshot was lost.
  const handleAcceptedInvite = useEffectEvent(openActiveScreen);
  useEffect(() => {
    if (acceptedInviteId) void handleAcceptedInvite();
  }, [acceptedInviteId]);
}
