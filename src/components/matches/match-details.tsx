import type { Match } from '@charmade/contract/matches';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import InviteButton from '@/components/invites/invite-button';
import InviteStatus from '@/components/invites/invite-status';
import MatchPhotos from '@/components/matches/match-photos';
import AppText from '@/components/ui/app-text';
import PillButton from '@/components/ui/pill-button';
import { useOwnThumbnailUrl } from '@/hooks/use-own-profile';
import { spacing } from '@/theme/tokens';

export default function MatchDetails({ match }: { match: Match }): ReactNode {
  const { conversationId, partner } = match;
  const router = useRouter();
  const ownPhotoUrl = useOwnThumbnailUrl();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.summary}>
        <MatchPhotos ownPhotoUrl={ownPhotoUrl} partnerPhotoUrl={partner.thumbnailUrl} />
        <AppText role="heading" variant="displayMedium" color="primary" isCentered>
          {"It's a match"}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {`You and ${partner.displayName} like each other.`}
        </AppText>
      </View>
      <InviteStatus partnerId={partner.id} />
      <InviteButton
        label="Play charades"
        icon="drama-masks"
        request={{ kind: 'game', conversationId, origin: 'match' }}
      />
      <InviteButton
        label="3-Minute Hello"
        icon="hand-wave-outline"
        variant="outlined"
        request={{ kind: 'hello', conversationId }}
      />
      <PillButton
        label="Send a message"
        variant="text"
        onPress={() => router.replace(`/conversations/${conversationId}`)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  summary: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
