import type { DateFields } from '@charmade/contract/age';
import { extractDigits } from '@charmade/contract/digits';
import { getLocales } from 'expo-localization';
import { type ReactNode, useRef } from 'react';
import { Controller, type UseFormReturn, useFormState } from 'react-hook-form';
import { StyleSheet, type TextInput, View } from 'react-native';

import ErrorText from '@/components/ui/error-text';
import TextField from '@/components/ui/text-field';
import { DATE_FIELD_LENGTHS, type DateFieldName, getDateFieldOrder, isDateFieldComplete } from '@/lib/date-fields';
import { fontFamilies, spacing } from '@/theme/tokens';

const FIELD_LABELS: Record<DateFieldName, string> = { day: 'Day', month: 'Month', year: 'Year' };

/** Three fields in the locale's order. The focus moves on when one is complete, and back on Backspace in an empty one. */
export default function DateOfBirthFields({ form }: { form: UseFormReturn<DateFields> }): ReactNode {
  const { control, clearErrors } = form;
  const { errors } = useFormState({ control });
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const fieldNames = getDateFieldOrder(getLocales()[0].languageTag);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {fieldNames.map((name, index) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <TextField
                ref={(input) => {
                  field.ref(input);
                  inputsRef.current[index] = input;
                }}
                label={FIELD_LABELS[name]}
                value={field.value}
                onChangeText={(text) => {
                  field.onChange(extractDigits(text));
                  clearErrors();
                  const isDeletion = text.length < field.value.length;
                  if (!isDeletion && isDateFieldComplete(name, text)) inputsRef.current[index + 1]?.focus();
                }}
                onKeyPress={({ nativeEvent }) => {
                  if (nativeEvent.key === 'Backspace' && !field.value) inputsRef.current[index - 1]?.focus();
                }}
                isInvalid={fieldState.invalid}
                autoFocus={index === 0}
                autoComplete="off"
                inputMode="numeric"
                maxFontSizeMultiplier={1.5}
                maxLength={DATE_FIELD_LENGTHS[name]}
                containerStyle={name === 'year' ? styles.wideField : styles.narrowField}
                style={styles.input}
              />
            )}
          />
        ))}
      </View>
      <ErrorText message={(errors.day ?? errors.month ?? errors.year)?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  narrowField: { flex: 3 },
  wideField: { flex: 4 },
  input: { paddingHorizontal: 0, fontFamily: fontFamilies.title, fontSize: 22, textAlign: 'center' },
});
