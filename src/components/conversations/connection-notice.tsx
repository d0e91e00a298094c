import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useIsSocketConnected } from '@/hooks/use-socket';
import { spacing } from '@/theme/tokens';

// Longer than a normal connect, so the notice does not flash at each start.
const NOTICE_DELAY_MS = 2_000;

/** Says that chats may be out of date while the socket is down. */
export default function ConnectionNotice(): ReactNode {
  const { colors } = useAppTheme();
  const isConnected = useIsSocketConnected();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (isConnected) return;
    const timer = setTimeout(() => setIsVisible(true), NOTICE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsVisible(false);
    };
  }, [isConnected]);

  if (!isVisible) return null;
  return (
    <AppText
      role="status"
      variant="labelLarge"
      color="onSurfaceVariant"
      isCentered
      maxFontSizeMultiplier={1.3}
      style={[styles.notice, { backgroundColor: colors.surfaceVariant }]}
    >
      Waiting for a connection…
    </AppText>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.xs } });
