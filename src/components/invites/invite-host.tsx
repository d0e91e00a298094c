import type { ReactNode } from 'react';

import InviteSheet from '@/components/invites/invite-sheet';
import { useInvites, useInviteSync } from '@/hooks/use-invites';
import { useIsLiveScreenOpen } from '@/hooks/use-is-live-screen-open';
import { useLiveScreenNavigation } from '@/hooks/use-live-screen-navigation';
import { isAwaitingOwnAnswer } from '@/lib/invites';
import { useDismissedInviteStore } from '@/stores/dismissed-invites';
import { useLiveScreenStore } from '@/stores/live-screen';

/** Shows the oldest unanswered invite over any screen that is not live, and opens each new game and Hello. */
export default function InviteHost(): ReactNode {
  useInviteSync();
  useLiveScreenNavigation();
  const dismissedIds = useDismissedInviteStore(({ inviteIds }) => inviteIds);
  const nextInvite = useInvites().find((invite) => isAwaitingOwnAnswer(invite) && !dismissedIds.includes(invite.id));
  const hasLiveScreenEnded = useLiveScreenStore(({ status }) => status === 'ended');
  const canShowSheet = !useIsLiveScreenOpen() || hasLiveScreenEnded;
  return <InviteSheet invite={canShowSheet && nextInvite ? nextInvite : null} />;
}
