import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AppIconName } from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import DelayedButton from '@/components/ui/delayed-button';
import ErrorText from '@/components/ui/error-text';
import IconBadge from '@/components/ui/icon-badge';
import PillButton from '@/components/ui/pill-button';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { getErrorMessage, getSubmitLabel } from '@/lib/request-error';
import { spacing } from '@/theme/tokens';

// A longer title, such as one with a long name, would break inside a word on a small phone.
const MAX_LARGE_TITLE_LENGTH = 24;

/** A question and its two buttons, as the content of a `BottomSheet`. */
export default function ConfirmPrompt({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isIrreversible = isDestructive,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
}: {
  icon: AppIconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Keeps a double tap on whatever opened the prompt from also confirming it. */
  isIrreversible?: boolean;
  isLoading?: boolean;
  /** The failure of the last attempt to confirm. */
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
}): ReactNode {
  const hasLargeText = useHasLargeText();
  const ConfirmButton = isIrreversible ? DelayedButton : PillButton;
  return (
    <>
      {!hasLargeText && <IconBadge icon={icon} />}
      <AppText role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'headlineSmall' : 'headlineLarge'}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.message}>
        {message}
      </AppText>
      <ErrorText message={error && getErrorMessage(error)} />
      <ConfirmButton
        label={getSubmitLabel(confirmLabel, error)}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <PillButton label={cancelLabel} variant="text" isDisabled={isLoading} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.sm } });
