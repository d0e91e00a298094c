import type { ReactNode } from 'react';

import InviteButton from '@/components/invites/invite-button';
import InviteStatus from '@/components/invites/invite-status';
import { useHelloAvailability } from '@/hooks/use-hello-availability';

/** Offers a Hello with a stranger only while one can be requested, and shows what becomes of the request. */
export default function HelloRequestButton({ userId }: { userId: string }): ReactNode {
  const isAvailable = useHelloAvailability(userId);
  if (!isAvailable) return <InviteStatus partnerId={userId} />;
  return (
    <InviteButton
      request={{ kind: 'hello', userId }}
      label="3-Minute Hello"
      icon="hand-wave-outline"
      variant="outlined"
    />
  );
}
