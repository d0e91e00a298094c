import { HELLO_SECONDS, type HelloSnapshot } from '@charmade/contract/hellos';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import SafetyButton from '@/components/safety/safety-button';
import AppText from '@/components/ui/app-text';
import RoundIconButton from '@/components/ui/round-icon-button';
import UserAvatar from '@/components/ui/user-avatar';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useRemainingSeconds } from '@/hooks/use-remaining-seconds';
import { useIsSocketConnected } from '@/hooks/use-socket';
import { formatCountdown } from '@/lib/countdown';
import { radii, spacing } from '@/theme/tokens';

const WARNING_SECONDS = 30;

export default function HelloHeader({
  hello,
  onLeave,
  onOpenSafetyMenu,
}: {
  hello: HelloSnapshot;
  onLeave: () => void;
  onOpenSafetyMenu: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const isConnected = useIsSocketConnected();
  const remainingSeconds = useRemainingSeconds(hello.state === 'active' ? hello.stateEndsAt : null);
  const isRunningOut = remainingSeconds <= WARNING_SECONDS;
  const countdown = formatCountdown(remainingSeconds);
  return (
    <View>
      <View style={styles.row}>
        <RoundIconButton icon="close" label="Leave Hello" onPress={onLeave} />
        <UserAvatar url={hello.partner?.thumbnailUrl} size={40} />
        <View style={styles.names}>
          <AppText role="heading" variant="titleMedium" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {hello.partner?.displayName}
          </AppText>
          <AppText
            variant="bodySmall"
            color={isConnected ? 'onSurfaceVariant' : 'error'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {isConnected ? '3-Minute Hello' : 'Reconnecting…'}
          </AppText>
        </View>
        <View
          accessible
          role="timer"
          aria-label={`Time left: ${countdown}`}
          style={[styles.timer, { backgroundColor: isRunningOut ? colors.primary : colors.primaryContainer }]}
        >
          <AppText
            variant="titleLarge"
            color={isRunningOut ? 'onPrimary' : 'onPrimaryContainer'}
            maxFontSizeMultiplier={1.3}
            style={styles.digits}
          >
            {countdown}
          </AppText>
        </View>
        <SafetyButton onPress={onOpenSafetyMenu} />
      </View>
      <View style={{ backgroundColor: colors.outlineVariant }}>
        <View
          style={[
            styles.progress,
            { width: `${(100 * remainingSeconds) / HELLO_SECONDS}%`, backgroundColor: colors.primary },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  names: { flex: 1, marginHorizontal: spacing.sm },
  timer: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.pill },
  digits: { fontVariant: ['tabular-nums'] },
  progress: { height: 3 },
});
