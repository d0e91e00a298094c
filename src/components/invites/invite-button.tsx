import type { InviteRequest } from '@charmade/contract/invites';
import type { ComponentProps, ReactNode } from 'react';

import type PillButton from '@/components/ui/pill-button';

/** Sends `request`. `InviteStatus` shows what becomes of it. */
export default function InviteButton(
  _props: { request: InviteRequest } & Omit<ComponentProps<typeof PillButton>, 'onPress'>,
): ReactNode {
  return null;
}
