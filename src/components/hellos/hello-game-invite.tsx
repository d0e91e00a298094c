import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import InviteButton from '@/components/invites/invite-button';
import ReceivedInviteCard from '@/components/invites/received-invite-card';
import SentInviteCard from '@/components/invites/sent-invite-card';
import { useInvites } from '@/hooks/use-invites';
import { isAwaitingOwnAnswer } from '@/lib/invites';
import { useDismissedInviteStore } from '@/stores/dismissed-invites';
import { spacing } from '@/theme/tokens';

/** Turns a Hello into a game. The invite shows in line, because no sheet may cover a Hello. */
export default function HelloGameInvite({ helloId }: { helloId: string }): ReactNode {
  const invite = useInvites().findLast((candidate) => candidate.kind === 'game' && candidate.helloId === helloId);
  const dismissedIds = useDismissedInviteStore(({ inviteIds }) => inviteIds);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  if (invite && isAwaitingOwnAnswer(invite)) {
    return <ReceivedInviteCard key={invite.id} invite={invite} style={styles.card} />;
  }
  if (invite?.direction === 'sent' && !dismissedIds.includes(invite.id)) {
    return <SentInviteCard key={invite.id} invite={invite} style={styles.card} />;
  }
  // Above the keyboard, the messages need the space.
  if (isKeyboardVisible) return null;
  return (
    <InviteButton
      request={{ kind: 'game', helloId }}
      label="Play charades"
      icon="drama-masks"
      variant="text"
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.md, marginTop: spacing.sm },
  button: { alignSelf: 'center' },
});
