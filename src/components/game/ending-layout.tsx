import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import SafetyButton from '@/components/game/safety-button';
import SafeScreen from '@/components/ui/safe-screen';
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
          <SafetyButton onPress={onSafetyPress} />
        </View>
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </SafeScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  safetyButton: { position: 'absolute', top: spacing.sm, left: spacing.lg },
  footer: { gap: spacing.sm, padding: spacing.lg },
});
