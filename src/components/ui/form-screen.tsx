import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SafeScreen from '@/components/ui/safe-screen';
import ScreenFooter from '@/components/ui/screen-footer';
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
          <ScreenFooter
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </SafeScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  footer: { paddingHorizontal: spacing.xl },
});
