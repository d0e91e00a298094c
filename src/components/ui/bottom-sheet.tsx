import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useId, useRef, useState } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardEvents } from 'react-native-keyboard-controller';
import { ReactNativeModal } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/hooks/use-app-theme';
import { dequeueSheet, enqueueSheet, useSheetStore } from '@/stores/sheets';
import { radii, spacing } from '@/theme/tokens';

const SLIDE_DURATION_MS = 220;

/** A sheet that slides up. It waits while another sheet is open, and while another screen covers its own. */
export default function BottomSheet({
  isVisible,
  label,
  hasFieldAtEnd = false,
  footer,
  onDismiss,
  children,
}: {
  isVisible: boolean;
  /** What a screen reader calls the sheet. */
  label: string;
  /** Scrolls to the end when the keyboard opens, which would otherwise cover that field. */
  hasFieldAtEnd?: boolean;
  /** Actions that stay in reach while the content scrolls. */
  footer?: ReactNode;
  /** Called for a tap outside and for Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const durationMs = useReducedMotion() ? 1 : SLIDE_DURATION_MS;
  const sheetId = useId();
  const isFirstInQueue = useSheetStore(({ sheetIds }) => sheetIds[0] === sheetId);
  const [isPresented, setIsPresented] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const shouldShow = useIsFocused() && isVisible;
  const isQueued = shouldShow || isPresented;
  const [hasOpened, setHasOpened] = useState(false);
  if (shouldShow && !hasOpened) setHasOpened(true);

  useEffect(() => {
    if (!isQueued) return;
    // The keyboard would cover the sheet. While another sheet is open, the keyboard belongs to that one.
    if (useSheetStore.getState().sheetIds.length === 0) Keyboard.dismiss();
    enqueueSheet(sheetId);
    return () => dequeueSheet(sheetId);
  }, [isQueued, sheetId]);

  useEffect(() => {
    if (!hasFieldAtEnd) return;
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => scrollRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, [hasFieldAtEnd]);

  // Most sheets are never opened, so their screens do not pay for a modal.
  if (!hasOpened) return null;
  return (
    <ReactNativeModal
      isVisible={shouldShow && isFirstInQueue}
      aria-label={label}
      statusBarTranslucent
      // The library sizes the backdrop once, and would miss an unfolded phone or a resized window.
      deviceWidth={width}
      deviceHeight={height}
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
      onModalHide={() => setIsPresented(false)}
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
          <ScrollView
            ref={scrollRef}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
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
  footer: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.xs },
});
