import type { ReactNode } from 'react';

import AppText from '@/components/ui/app-text';
import { useAnnouncement } from '@/hooks/use-announcement';

/** Shows and announces an error. Renders nothing without a message. */
export default function ErrorText({
  message,
  isCentered,
}: {
  message: string | null | undefined;
  isCentered?: boolean;
}): ReactNode {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <AppText role="alert" variant="bodyMedium" color="error" isCentered={isCentered}>
      {message}
    </AppText>
  );
}
