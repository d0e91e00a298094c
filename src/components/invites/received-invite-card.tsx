import type { Invite } from '@charmade/contract/invites';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import InviteAnswerButtons from '@/components/invites/invite-answer-buttons';
import InviteCard from '@/components/invites/invite-card';
import InviteCountdown from '@/components/invites/invite-countdown';

/** A pending game invite, for a screen that the Invite sheet may not cover. */
export default function ReceivedInviteCard({
  invite,
  style,
}: {
  invite: Invite;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <InviteCard
      title={`${invite.partner.displayName} wants to play charades`}
      detail="Your camera and mic start off."
      leading={<InviteCountdown expiresAt={invite.expiresAt} />}
      style={style}
    >
      <InviteAnswerButtons inviteId={invite.id} isCompact />
    </InviteCard>
  );
}
