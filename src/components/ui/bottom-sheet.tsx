import { type ReactNode, useEffect, useId, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ReactNativeModal } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/hooks/use-app-theme';
import { dequeueSheet, enqueueSheet, useSheetStore } from '@/stores/sheets';
import { radii, spacing } from '@/theme/tokens';

const SLIDE_DURATION_MS = 220;

/** A sheet that slides up. When another sheet is open, this one waits until that has closed. */
export default function BottomSheet({
  isVisible,
  label,
  onDismiss,
  onHidden,
  children,
}: {
  isVisible: boolean;
  /** What a screen reader calls the sheet. */
  label: string;
  /** Called for a tap outside and for Android's back button. */
  onDismiss: () => void;
  onHidden?: () => void;
  children: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const durationMs = useReducedMotion() ? 1 : SLIDE_DURATION_MS;
  const sheetId = useId();
  const isFirstInQueue = useSheetStore(({ sheetIds }) => sheetIds[0] === sheetId);
  const [isPresented, setIsPresented] = useState(false);
  const isQueued = isVisible || isPresented;

  useEffect(() => {
    if (!isQueued) return;
    enqueueSheet(sheetId);
    return () => dequeueSheet(sheetId);
  }, [isQueued, sheetId]);

  return (
    <ReactNativeModal
      isVisible={isVisible && isFirstInQueue}
      aria-label={label}
      statusBarTranslucent
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={1}
      customBackdrop={
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onDismiss()}
          style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
        />
      }
      onBackButtonPress={onDismiss}
      onModalWillShow={() => setIsPresented(true)}
      onModalHide={() => {
        setIsPresented(false);
        onHidden?.();
      }}
      style={[styles.modal, { paddingTop: insets.top + spacing.xl }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={styles.keyboardArea}
      >
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </ReactNativeModal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1 },
  keyboardArea: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  content: { gap: spacing.md, padding: spacing.xl },
});
