import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import RoundIconButton from '@/components/ui/round-icon-button';
import { useGoBack } from '@/hooks/use-go-back';
import { CONTROL_HEIGHT, spacing } from '@/theme/tokens';

export default function ScreenHeader({
  title,
  hasBackButton = false,
  children,
}: {
  title?: string;
  hasBackButton?: boolean;
  /** Actions at the end of the header. */
  children?: ReactNode;
}): ReactNode {
  const goBack = useGoBack();
  return (
    <View style={[styles.header, !hasBackButton && styles.withoutBackButton]}>
      {hasBackButton && <RoundIconButton icon="arrow-left" label="Back" onPress={goBack} />}
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant="headlineSmall" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  withoutBackButton: { paddingStart: spacing.lg + spacing.xs },
  title: { flex: 1 },
});
