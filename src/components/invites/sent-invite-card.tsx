import type { Invite } from '@charmade/contract/invites';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import InviteCard from '@/components/invites/invite-card';
import InviteCountdown from '@/components/invites/invite-countdown';
import IconBadge from '@/components/ui/icon-badge';
import PillButton from '@/components/ui/pill-button';
import RoundIconButton from '@/components/ui/round-icon-button';
import { useInviteAction } from '@/hooks/use-invites';
import { dismissInvite, useDismissedInviteStore } from '@/stores/dismissed-invites';
import { showErrorToast } from '@/stores/toasts';
import { spacing } from '@/theme/tokens';

const OUTCOMES = {
  declined: { icon: 'hand-back-right-outline', title: 'Declined', detail: 'Maybe another time.' },
  expired: { icon: 'timer-sand-complete', title: 'Expired', detail: 'No answer this time.' },
  cancelled: { icon: 'undo-variant', title: 'Cancelled', detail: 'This invite has closed.' },
} as const;

/** A sent invite while it waits, and then its outcome until the member dismisses that. */
export default function SentInviteCard({ invite, style }: { invite: Invite; style?: StyleProp<ViewStyle> }): ReactNode {
  const { mutate: submitAction, isPending: isCancelling } = useInviteAction(invite.id);
  const isDismissed = useDismissedInviteStore(({ inviteIds }) => inviteIds.includes(invite.id));
  if (invite.state === 'accepted' || isDismissed) return null;

  if (invite.state === 'pending') {
    return (
      <InviteCard
        title="Invite sent"
        detail={`Waiting for ${invite.partner.displayName}…`}
        leading={<InviteCountdown expiresAt={invite.expiresAt} />}
        trailing={
          <PillButton
            label="Cancel"
            accessibilityLabel="Cancel invite"
            variant="text"
            isDisabled={isCancelling}
            onPress={() => submitAction('cancel', { onError: showErrorToast })}
            style={styles.cancelButton}
          />
        }
        style={style}
      />
    );
  }

  const { icon, title, detail } = OUTCOMES[invite.state];
  return (
    <InviteCard
      title={title}
      detail={detail}
      leading={<IconBadge icon={icon} size={52} />}
      trailing={<RoundIconButton icon="close" label="Dismiss" onPress={() => dismissInvite(invite.id)} />}
      style={style}
    />
  );
}

const styles = StyleSheet.create({ cancelButton: { paddingHorizontal: spacing.sm } });
