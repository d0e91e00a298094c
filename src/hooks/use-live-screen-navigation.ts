import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { showSystemNotice } from '@/adapters/system-notice';
import { useAccount } from '@/hooks/use-account';
import { useAppServices } from '@/hooks/use-app-services';
import { useInvites } from '@/hooks/use-invites';
import { useIsLiveScreenOpen } from '@/hooks/use-is-live-screen-open';
import { useOnSocketConnect, useSocketEvent } from '@/hooks/use-socket';
import { sendPendingLeave } from '@/repositories/leaves';
import { useSheetStore } from '@/stores/sheets';

type LivePath = `/games/${string}` | `/hellos/${string}`;

/** The path of the game or Hello that the member has most recently been put in. */
function useLatestLivePath(): LivePath | null {
  const { socket, cacheStorage } = useAppServices();
  const { refetch: refetchAccount } = useAccount();
  const acceptedInviteIds = useInvites()
    .flatMap(({ id, state }) => (state === 'accepted' ? id : []))
    .join();
  const [livePath, setLivePath] = useState<LivePath | null>(null);

  // The cached account can name a game that has ended or that the member has left offline, so only a reply that
  // follows the pending leave counts.
  function checkAccount(): void {
    void sendPendingLeave(socket, cacheStorage)
      .catch(() => {})
      .then(() => refetchAccount())
      .then(({ data: account, isSuccess }) => {
        if (!isSuccess) return;
        if (account.activeGameId) setLivePath(`/games/${account.activeGameId}`);
        if (account.activeHelloId) setLivePath(`/hellos/${account.activeHelloId}`);
      });
  }

  useSocketEvent('game:state', ({ gameId, phase }) => {
    if (phase === 'waiting') setLivePath(`/games/${gameId}`);
  });
  useSocketEvent('hello:state', ({ helloId, state }) => {
    if (state === 'active') setLivePath(`/hellos/${helloId}`);
  });
  useOnSocketConnect(checkAccount);

  // Covers an invite that was accepted while the socket was down, or whose first snapshot was lost.
  const handleAcceptedInvite = useEffectEvent(checkAccount);
  useEffect(() => {
    if (acceptedInviteIds) handleAcceptedInvite();
  }, [acceptedInviteIds]);

  return livePath;
}

/** Only the member can close the photo picker, and the live screen's countdown runs underneath it. */
function showPickerNotice(livePath: LivePath): void {
  const title = livePath.startsWith('/games/') ? 'Your game is ready' : 'Your Hello has started';
  showSystemNotice(title, 'Close your photos to join.');
}

/** Opens each of the member's games and Hellos once, so someone who has left its screen is never pulled back. */
export function useLiveScreenNavigation(): void {
  const router = useRouter();
  const pathname = usePathname();
  const isLiveScreenOpen = useIsLiveScreenOpen();
  const livePath = useLatestLivePath();
  const openedPaths = useRef(new Set<string>());

  useEffect(() => {
    // A link can open a live screen too.
    if (isLiveScreenOpen) openedPaths.current.add(pathname);
    if (!livePath || openedPaths.current.has(livePath)) return;

    openedPaths.current.add(livePath);
    Keyboard.dismiss();
    if (useSheetStore.getState().isSystemModalOpen) showPickerNotice(livePath);
    if (isLiveScreenOpen || pathname.startsWith('/matches/')) router.replace(livePath);
    else router.push(livePath);
  }, [livePath, isLiveScreenOpen, pathname, router]);
}
