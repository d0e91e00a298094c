import { useKeepAwake } from 'expo-keep-awake';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import SearchPulse from '@/components/rush/search-pulse';
import AppText from '@/components/ui/app-text';
import DelayedButton from '@/components/ui/delayed-button';
import PillButton from '@/components/ui/pill-button';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsSocketConnected } from '@/hooks/use-socket';
import { spacing } from '@/theme/tokens';

export default function RushQueue({
  dateGameId,
  isLeaving,
  onLeave,
}: {
  /** Set when the member has been paired and the date's screen is not open. */
  dateGameId: string | null;
  isLeaving: boolean;
  onLeave: () => void;
}): ReactNode {
  const router = useRouter();
  const isConnected = useIsSocketConnected();
  const title = dateGameId ? 'Your date is ready' : 'Finding someone…';
  useAnnouncement(title);
  // A phone that locks goes offline, and nobody offline is paired.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.status}>
        <SearchPulse />
        <AppText role="heading" variant="headlineSmall" isCentered>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {isConnected
            ? 'Keep Charmade open. Your camera stays off until you turn it on.'
            : "Reconnecting… You'll keep your place in the queue."}
        </AppText>
      </View>
      {dateGameId ? (
        <PillButton label="Go to your date" onPress={() => router.navigate(`/games/${dateGameId}`)} />
      ) : (
        <DelayedButton label="Leave the queue" variant="outlined" isLoading={isLeaving} onPress={onLeave} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
