import type { UserSummary } from '@charmade/contract/user-summaries';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import AppText from '@/components/ui/app-text';
import UserAvatar from '@/components/ui/user-avatar';
import { spacing } from '@/theme/tokens';

/** Fills an open conversation that has no messages yet. */
export default function ConversationIntro({ partner }: { partner: UserSummary }): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.intro}>
      <UserAvatar url={partner.thumbnailUrl} size={120} />
      <AppText role="heading" variant="headlineSmall" isCentered style={styles.title}>
        You matched with {partner.displayName}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        Say hi, or start with a game.
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  title: { alignSelf: 'stretch', marginTop: spacing.sm },
});
