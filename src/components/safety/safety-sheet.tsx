import type { ReactNode } from 'react';

/** The menu of Report, Block and Unmatch, with the sheets that follow from each. */
export default function SafetySheet(_props: {
  isVisible: boolean;
  target: { id: string; displayName: string };
  /** What a report is about. Without it, the report is about the profile. A conversation also offers Unmatch. */
  subject?: { conversationId?: string; messageId?: string; gameId?: string; helloId?: string };
  onDismiss: () => void;
  /** Called after a block or an unmatch. */
  onContactEnded?: () => void;
  /** Shown above the menu's own rows. */
  children?: ReactNode;
}): ReactNode {
  return null;
}
