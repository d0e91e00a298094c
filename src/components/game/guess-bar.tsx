import { MAX_GUESS_LENGTH } from '@charmade/contract/games';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import PillButton from '@/components/ui/pill-button';
import RoundIconButton from '@/components/ui/round-icon-button';
import TextField from '@/components/ui/text-field';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useGameCommand } from '@/hooks/use-game';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

/** Holds the typed text, so a keystroke renders nothing else. */
export default function GuessBar({ gameId, roundNumber }: { gameId: string; roundNumber: number }): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const guessCommand = useGameCommand('game:guess');
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState('');

  function submitGuess(): void {
    inputRef.current?.focus();
    const text = draft.trim();
    if (!text) return;
    setDraft('');
    // A guess that was not delivered returns to the field, unless the next one is already being typed.
    guessCommand.mutateAsync({ gameId, roundNumber, text }).catch(() => setDraft((nextDraft) => nextDraft || text));
  }

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.sm }]}>
      <TextField
        ref={inputRef}
        label="Your guess"
        isLabelHidden
        value={draft}
        onChangeText={setDraft}
        onSubmitEditing={submitGuess}
        submitBehavior="submit"
        // The older name of `submitBehavior`, and the only one that react-native-web reads.
        blurOnSubmit={false}
        enterKeyHint="send"
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        maxFontSizeMultiplier={1.5}
        maxLength={MAX_GUESS_LENGTH}
        containerStyle={styles.field}
        style={styles.input}
      />
      {hasLargeText ? (
        <RoundIconButton label="Submit" icon="send" variant="primary" onPress={submitGuess} />
      ) : (
        <PillButton label="Submit" isCompact onPress={submitGuess} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  field: { flex: 1 },
  input: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.sm },
});
