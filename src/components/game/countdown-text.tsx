import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '@/components/ui/app-text';
import { useRemainingSeconds } from '@/hooks/use-remaining-seconds';
import { formatSecondsLeft } from '@/lib/game-text';
import { spacing } from '@/theme/tokens';

/** `text`, followed by the time until `endsAt`. */
export default function CountdownText({ text, endsAt }: { text: string; endsAt: string | null }): ReactNode {
  const remainingSeconds = useRemainingSeconds(endsAt);
  return (
    <AppText variant="bodyMedium" color="onSurfaceVariant" isCentered maxFontSizeMultiplier={1.5} style={styles.text}>
      {text} {formatSecondsLeft(remainingSeconds)}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { marginBottom: spacing.xs, fontVariant: ['tabular-nums'] } });
