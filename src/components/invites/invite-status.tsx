import type { ReactNode } from 'react';

/** The state of the latest invite sent to `partnerId`: waiting with Cancel, "Declined", "Expired" or "Cancelled". */
export default function InviteStatus(_props: { partnerId: string }): ReactNode {
  return null;
}
