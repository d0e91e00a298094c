import type { HelloSnapshot } from '@charmade/contract/hellos';
import { CHOICE_SECONDS } from '@charmade/contract/private-choices';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import CountdownRing from '@/components/ui/countdown-ring';
import DelayedButton from '@/components/ui/delayed-button';
import ErrorText from '@/components/ui/error-text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useSubmitHelloChoice } from '@/hooks/use-hello';
import { getErrorMessage } from '@/lib/request-error';
import { radii, spacing } from '@/theme/tokens';

/** The buttons appear where the keyboard was, so they ignore a keystroke in progress. */
export default function HelloChoicePanel({
  hello,
  remainingSeconds,
}: {
  hello: HelloSnapshot;
  remainingSeconds: number;
}): ReactNode {
  const { colors } = useAppTheme();
  const { mutate: submitChoice, isPending, variables: choice, error } = useSubmitHelloChoice(hello.helloId);
  const pendingChoice = isPending ? choice : null;
  const consequence = hello.conversationId
    ? 'Your chat pauses unless you both say yes.'
    : "If you both say yes, you'll carry on in chat.";

  useAnnouncement("Time's up. Choose Continue or Pass.");
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.header}>
        <View style={styles.text}>
          <AppText role="heading" variant="headlineSmall">
            Keep talking?
          </AppText>
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {consequence} Your choice is private.
          </AppText>
        </View>
        <CountdownRing remainingSeconds={remainingSeconds} totalSeconds={CHOICE_SECONDS} />
      </ScrollView>
      <ErrorText message={error && getErrorMessage(error)} />
      <View style={styles.buttons}>
        <DelayedButton
          label="Pass"
          variant="outlined"
          isLoading={pendingChoice === 'no'}
          isDisabled={pendingChoice === 'yes'}
          onPress={() => submitChoice('no')}
          style={styles.button}
        />
        <DelayedButton
          label="Continue"
          isLoading={pendingChoice === 'yes'}
          isDisabled={pendingChoice === 'no'}
          onPress={() => submitChoice('yes')}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.lg,
    margin: spacing.md,
    marginTop: 0,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  header: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: spacing.md },
});
