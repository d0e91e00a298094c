import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SafeScreen from '@/components/ui/safe-screen';
import { useAppTheme } from '@/hooks/use-app-theme';
import { spacing } from '@/theme/tokens';

/** A scrolling screen whose main action stays at the bottom. The focused field and the footer clear the keyboard. */
export default function FormScreen({
  header,
  footer,
  children,
}: {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <SafeScreen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor: colors.background }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </SafeScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
