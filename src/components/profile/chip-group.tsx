import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import ErrorText from '@/components/ui/error-text';
import { spacing } from '@/theme/tokens';

/** Wrapping chips, with a label and an error like those of a `TextField`. */
export default function ChipGroup({
  label,
  role = 'group',
  errorMessage,
  children,
}: {
  label: string;
  role?: 'group' | 'radiogroup';
  errorMessage?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="bodyMedium" color="onSurfaceVariant">
        {label}
      </AppText>
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
