import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import SentInviteCard from '@/components/invites/sent-invite-card';
import { useInvites } from '@/hooks/use-invites';

/** The state of the latest invite sent to `partnerId`: waiting with Cancel, "Declined", "Expired" or "Cancelled". */
export default function InviteStatus({
  partnerId,
  style,
}: {
  partnerId: string;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const invite = useInvites().findLast(({ partner }) => partner.id === partnerId);
  if (invite?.direction !== 'sent') return null;
  return <SentInviteCard key={invite.id} invite={invite} style={style} />;
}
