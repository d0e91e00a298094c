import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, StyleSheet, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import AppText from '@/components/ui/app-text';
import ErrorText from '@/components/ui/error-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { CONTROL_HEIGHT, fontFamilies, radii, spacing } from '@/theme/tokens';

export default function TextField({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  isInvalid = Boolean(errorMessage),
  maxFontSizeMultiplier = 2,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputProps & {
  label: string;
  /** Shows the label as the placeholder, for a field that stands alone. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}): ReactNode {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <AppText
          variant="bodyMedium"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          aria-hidden
        >
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        placeholder={isLabelHidden ? label : undefined}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: colors.onSurface,
            backgroundColor: inputProps.readOnly ? colors.surfaceVariant : colors.surface,
            borderColor: isInvalid ? colors.error : validBorderColor,
          },
          style,
        ]}
        {...inputProps}
      />
      <ErrorText message={errorMessage} />
      {hint && !errorMessage ? (
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.field,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  multiline: { textAlignVertical: 'top' },
});
