import {
  MAX_REPORT_TEXT_LENGTH,
  REPORT_REASON_LABELS,
  type ReportForm,
  reportReasonSchema,
} from '@charmade/contract/reports';
import { countCodePoints } from '@charmade/contract/text';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import ErrorText from '@/components/ui/error-text';
import PillButton from '@/components/ui/pill-button';
import SelectableChip from '@/components/ui/selectable-chip';
import TextField from '@/components/ui/text-field';
import { getErrorMessage, getSubmitLabel } from '@/lib/request-error';
import { spacing } from '@/theme/tokens';

export default function ReportStep({
  displayName,
  control,
  isLoading,
  error,
  onSubmit,
  onCancel,
}: {
  displayName: string;
  control: Control<ReportForm>;
  isLoading: boolean;
  error: Error | null;
  onSubmit: () => void;
  onCancel: () => void;
}): ReactNode {
  const reason = useController({ control, name: 'reason' });
  const text = useController({ control, name: 'text' });
  const textError = text.fieldState.error;
  const lengthHint = `${countCodePoints(text.field.value?.trim() ?? '')} / ${MAX_REPORT_TEXT_LENGTH}`;

  return (
    <>
      <AppText role="heading" variant="headlineSmall">
        Report {displayName}
      </AppText>
      <AppText color="onSurfaceVariant">{"What happened? They won't know who reported them."}</AppText>
      <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
        {reportReasonSchema.options.map((option) => (
          <SelectableChip
            key={option}
            role="radio"
            label={REPORT_REASON_LABELS[option]}
            isSelected={reason.field.value === option}
            onPress={() => reason.field.onChange(option)}
          />
        ))}
      </View>
      <ErrorText message={reason.fieldState.error?.message} />
      <TextField
        label="Add a note (optional)"
        multiline
        value={text.field.value}
        onChangeText={text.field.onChange}
        hint={lengthHint}
        errorMessage={textError && `${textError.message} (${lengthHint})`}
        style={styles.note}
      />
      <ErrorText message={error && getErrorMessage(error)} />
      <PillButton label={getSubmitLabel('Send report', error)} isLoading={isLoading} onPress={onSubmit} />
      <PillButton label="Cancel" variant="text" isDisabled={isLoading} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  note: { minHeight: 88, maxHeight: 160 },
});
