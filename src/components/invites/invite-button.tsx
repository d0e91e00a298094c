import type { InviteRequest } from '@charmade/contract/invites';
import type { ComponentProps, ReactNode } from 'react';

import PillButton from '@/components/ui/pill-button';
import { useInvites, useSendInvite } from '@/hooks/use-invites';
import { hasSameTarget, isAwaitingPartnerAnswer } from '@/lib/invites';

/** Sends `request`. `InviteStatus` shows what becomes of it. */
export default function InviteButton({
  request,
  isDisabled = false,
  ...buttonProps
}: { request: InviteRequest } & Omit<ComponentProps<typeof PillButton>, 'onPress'>): ReactNode {
  const { mutate: sendInvite, isPending: isSending } = useSendInvite();
  const isWaiting = useInvites().some((invite) => isAwaitingPartnerAnswer(invite) && hasSameTarget(invite, request));
  return (
    <PillButton
      {...buttonProps}
      isLoading={isSending}
      isDisabled={isDisabled || isWaiting}
      onPress={() => sendInvite(request)}
    />
  );
}
