import { INVITE_SECONDS } from '@charmade/contract/invites';
import type { ReactNode } from 'react';

import CountdownRing from '@/components/ui/countdown-ring';
import { useRemainingSeconds } from '@/hooks/use-remaining-seconds';

export default function InviteCountdown({ expiresAt }: { expiresAt: string }): ReactNode {
  return <CountdownRing remainingSeconds={useRemainingSeconds(expiresAt)} totalSeconds={INVITE_SECONDS} />;
}
