import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { hideToast, useToastStore } from '@/stores/toasts';
import { CONTROL_HEIGHT, radii, spacing } from '@/theme/tokens';

const TOAST_DURATION_MS = 4_000;

/** Shows the current toast below the header, where neither the keyboard nor a main action can be. */
export default function ToastHost(): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.toast, { top: insets.top + CONTROL_HEIGHT, backgroundColor: colors.onSurface }]}>
      <AppText role="alert" variant="titleSmall" color="background" isCentered>
        {toast.message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    pointerEvents: 'none',
  },
});
