import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SafeScreen from '@/components/ui/safe-screen';

/** A screen whose content shrinks as the keyboard rises, so a composer at its end follows the keyboard. */
export default function ChatFrame({ header, children }: { header: ReactNode; children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <SafeScreen>
      {header}
      {/* The view measures itself within its parent, which starts below the status bar. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top} style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </SafeScreen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
