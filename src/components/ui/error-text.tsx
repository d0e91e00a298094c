import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import AppText from '@/components/ui/app-text';

/** Shows and announces an error. Renders nothing without a message. */
export default function ErrorText({
  message,
  isCentered,
}: {
  message: string | null | undefined;
  isCentered?: boolean;
}): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" variant="bodyMedium" color="error" isCentered={isCentered}>
      {message}
    </AppText>
  );
}
