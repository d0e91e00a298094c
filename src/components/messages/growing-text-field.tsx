import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import TextField from '@/components/ui/text-field';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { typeScale } from '@/theme/typography';

const MAX_HEIGHT = 136;

/** A field that starts as one line, grows with its text, and scrolls from `MAX_HEIGHT` on. */
export default function GrowingTextField({
  label,
  value,
  isDisabled,
  onChangeText,
}: {
  label: string;
  value: string;
  isDisabled: boolean;
  onChangeText: (text: string) => void;
}): ReactNode {
  return (
    <View style={styles.field}>
      {/* An invisible copy of the text sets the height. The zero-width space makes an empty last line count. */}
      <AppText aria-hidden style={[styles.text, styles.invisible]}>
        {`${value}\u200B`}
      </AppText>
      <TextField
        label={label}
        isLabelHidden
        multiline
        value={value}
        readOnly={isDisabled}
        onChangeText={onChangeText}
        containerStyle={StyleSheet.absoluteFill}
        style={[styles.text, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, maxHeight: MAX_HEIGHT, overflow: 'hidden' },
  text: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    lineHeight: typeScale.bodyLarge.lineHeight,
  },
  invisible: { opacity: 0 },
  input: { flex: 1, borderRadius: MIN_TOUCH_SIZE / 2 },
});
