import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import RushOverview from '@/components/rush/rush-overview';
import StartedSession from '@/components/rush/started-session';
import ErrorState from '@/components/ui/error-state';
import SkeletonBlock from '@/components/ui/skeleton-block';
import { useRushLobby } from '@/hooks/use-rush';
import { radii, spacing } from '@/theme/tokens';

export default function RushLobby(): ReactNode {
  const { data: lobby, error, refetch } = useRushLobby({ isLive: true });

  if (!lobby && error) return <ErrorState error={error} onRetry={refetch} />;
  if (!lobby) {
    return (
      <View style={styles.skeleton}>
        <SkeletonBlock style={styles.cardSkeleton} />
        <SkeletonBlock style={styles.rowSkeleton} />
        <SkeletonBlock style={styles.rowSkeleton} />
      </View>
    );
  }

  const session = lobby.sessions.findLast(({ state }) => state !== 'scheduled');
  return session ? <StartedSession key={session.id} lobby={lobby} session={session} /> : <RushOverview lobby={lobby} />;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  cardSkeleton: { height: 220, borderRadius: radii.card },
  rowSkeleton: { height: 72, borderRadius: radii.tile },
});
