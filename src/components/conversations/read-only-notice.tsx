import type { Conversation } from '@charmade/contract/conversations';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import ErrorText from '@/components/ui/error-text';
import PillButton from '@/components/ui/pill-button';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useConversationConsent } from '@/hooks/use-conversations';
import { getErrorMessage } from '@/lib/request-error';
import { radii, spacing } from '@/theme/tokens';

/** Replaces the composer while the conversation is paused, or once the partner has deleted their account. */
export default function ReadOnlyNotice({ conversation }: { conversation: Conversation }): ReactNode {
  const { colors } = useAppTheme();
  const { mutate: consent, isPending, error } = useConversationConsent(conversation.id);
  const isPaused = conversation.state === 'paused';

  return (
    <View style={[styles.notice, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      <View>
        <AppText role="heading" variant="titleMedium" isCentered>
          {isPaused ? 'This chat is paused' : 'This member has left Charmade'}
        </AppText>
        <AppText variant="bodyMedium" color="onSurfaceVariant" isCentered>
          {isPaused ? 'It reopens when you both want to talk.' : 'You can still read your messages.'}
        </AppText>
      </View>
      <ErrorText message={error && getErrorMessage(error)} isCentered />
      {isPaused && !conversation.isConsenting && (
        <PillButton label="Keep talking" isCompact isLoading={isPending} onPress={consent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, margin: spacing.md, padding: spacing.lg, borderWidth: 1, borderRadius: radii.tile },
});
