import type { GameSnapshot } from '@charmade/contract/games';
import type { ReactNode } from 'react';

import InviteButton from '@/components/invites/invite-button';
import InviteStatus from '@/components/invites/invite-status';

/** Renders nothing for a pair without a conversation, who cannot invite each other. */
export default function PlayAgain({ game: { conversationId, partner } }: { game: GameSnapshot }): ReactNode {
  if (!conversationId) return null;
  return (
    <>
      <InviteButton request={{ kind: 'game', conversationId, origin: 'chat' }} label="Play again" variant="outlined" />
      <InviteStatus partnerId={partner.id} />
    </>
  );
}
