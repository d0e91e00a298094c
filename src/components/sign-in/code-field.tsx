import { SIGN_IN_CODE_LENGTH } from '@charmade/contract/sessions';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { applyCodeInput } from '@/lib/sign-in-code';
import { CONTROL_HEIGHT, radii, spacing } from '@/theme/tokens';

/** A box for each digit, under one invisible input, so autofill, paste and screen readers meet a single field. */
export default function CodeField({
  ref,
  code,
  isInvalid,
  onChange,
}: {
  ref: Ref<TextInput>;
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}): ReactNode {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxColors = { backgroundColor: colors.surface, borderColor: isInvalid ? colors.error : colors.outline };

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              boxColors,
              isFocused && index === code.length && { borderWidth: 2, borderColor: colors.primary },
            ]}
          >
            <AppText variant="headlineSmall">{code.charAt(index)}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        ref={ref}
        aria-label="Six-digit code"
        value={code}
        onChangeText={(text) => onChange(applyCodeInput(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.field,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less. Tiny text keeps the caret at the end after a tap.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
});
