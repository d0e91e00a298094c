import type { RushLobby, RushSession } from '@charmade/contract/rush';
import type { ReactNode } from 'react';

import RushOverview from '@/components/rush/rush-overview';
import RushQueue from '@/components/rush/rush-queue';
import EmptyState from '@/components/ui/empty-state';
import ErrorText from '@/components/ui/error-text';
import PillButton from '@/components/ui/pill-button';
import ScreenFooter from '@/components/ui/screen-footer';
import { useRemainingSeconds } from '@/hooks/use-remaining-seconds';
import { useRushCheckIn, useRushCheckOut } from '@/hooks/use-rush';
import { getErrorMessage } from '@/lib/request-error';
import { showErrorToast } from '@/stores/toasts';

/** The lobby while `session` is open, or has just closed with the member in it. */
export default function StartedSession({ lobby, session }: { lobby: RushLobby; session: RushSession }): ReactNode {
  const checkIn = useRushCheckIn(session, lobby.activeGameId);
  const checkOut = useRushCheckOut(session.id);
  const remainingPairingSeconds = useRemainingSeconds(session.pairingEndsAt);
  const isPairing = session.state === 'open' && remainingPairingSeconds > 0;
  const isPaired = session.checkInState === 'paired';
  const isCheckedIn = isPaired || session.checkInState === 'waiting';
  const leaveSession = (): void => checkOut.mutate(undefined, { onError: showErrorToast });

  if (isCheckedIn && !isPairing) {
    return (
      <EmptyState
        icon="flag-checkered"
        title="Session over"
        message="Thanks for playing. Any new matches are waiting in Chats."
      >
        <PillButton label="Done" isLoading={checkOut.isPending} onPress={leaveSession} />
      </EmptyState>
    );
  }

  const hasRequeueFailed = isPaired && checkIn.isError;
  if (isCheckedIn && !hasRequeueFailed) {
    return (
      <RushQueue
        dateGameId={isPaired ? lobby.activeGameId : null}
        isLeaving={checkOut.isPending}
        onLeave={leaveSession}
      />
    );
  }

  return (
    <>
      <RushOverview lobby={lobby} />
      {session.state === 'open' && (
        <ScreenFooter>
          <ErrorText message={checkIn.error && getErrorMessage(checkIn.error)} isCentered />
          <PillButton
            label={isPairing ? 'Check in' : 'Check-in has closed'}
            icon="lightning-bolt"
            isDisabled={!isPairing}
            isLoading={checkIn.isPending}
            onPress={checkIn.mutate}
          />
        </ScreenFooter>
      )}
    </>
  );
}
