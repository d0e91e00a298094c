import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import AppIcon from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import { useHasGold } from '@/hooks/use-account';
import { useAppTheme } from '@/hooks/use-app-theme';
import { PRESSED_OPACITY, radii, spacing } from '@/theme/tokens';

export default function GoldLink(): ReactNode {
  const router = useRouter();
  const { colors } = useAppTheme();
  const title = useHasGold() ? 'You have Gold' : 'Get Gold';
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={() => router.navigate('/gold')}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: colors.goldContainer },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      <AppIcon name="creation" color={colors.onGoldContainer} />
      <View style={styles.text}>
        <AppText variant="titleLarge" color="onGoldContainer">
          {title}
        </AppText>
        <AppText variant="bodyMedium" color="onGoldContainer">
          See who likes you, with unlimited likes and no ads.
        </AppText>
      </View>
      <AppIcon name="chevron-right" color={colors.onGoldContainer} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg, borderRadius: radii.tile },
  text: { flex: 1 },
});
