import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import SafetyButton from '@/components/safety/safety-button';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenFooter from '@/components/ui/screen-footer';
import { spacing } from '@/theme/tokens';

/** The frame of every screen that follows the call. Each still offers Report and Block. */
export default function EndingLayout({
  footer,
  onSafetyPress,
  children,
}: {
  footer: ReactNode;
  onSafetyPress: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <SafeScreen>
      <ScrollView contentContainerStyle={styles.content}>
        {children}
        <View style={styles.safetyButton}>
          <SafetyButton variant="tonal" onPress={onSafetyPress} />
        </View>
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </SafeScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  safetyButton: { position: 'absolute', top: spacing.sm, left: spacing.lg },
});
