import type { UserProfile } from '@charmade/contract/candidates';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AnswerButtons from '@/components/discovery/answer-buttons';
import AppText from '@/components/ui/app-text';
import PillButton from '@/components/ui/pill-button';
import { useAnswerActions } from '@/hooks/use-answers';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useGoBack } from '@/hooks/use-go-back';
import { useAnswerStore } from '@/stores/answers';
import { spacing } from '@/theme/tokens';

/** The bar under a full profile: Pass and Like for a stranger, and the conversation for a Match. */
export default function ProfileActions({ profile }: { profile: UserProfile }): ReactNode {
  const { id, displayName, conversationId, ownLikeKind } = profile;
  const { colors } = useAppTheme();
  const router = useRouter();
  const goBack = useGoBack();
  const { answerCandidate } = useAnswerActions();
  const isSaving = useAnswerStore(({ answers }) => answers[id]?.isSaved === false);

  function renderContent(): ReactNode {
    if (conversationId) {
      return (
        <PillButton
          label="Send a message"
          icon="chat-outline"
          onPress={() => router.dismissTo(`/conversations/${conversationId}`)}
          style={styles.content}
        />
      );
    }
    if (ownLikeKind === 'like') {
      return (
        <AppText variant="titleMedium" color="onSurfaceVariant" isCentered style={styles.content}>
          {`You liked ${displayName}.`}
        </AppText>
      );
    }
    return <AnswerButtons isDisabled={isSaving} onAnswer={(kind) => answerCandidate(profile, kind) && goBack()} />;
  }

  return <View style={[styles.bar, { borderColor: colors.outlineVariant }]}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  content: { margin: spacing.lg },
});
