import type { ReactNode } from 'react';

import ErrorText from '@/components/ui/error-text';
import PillButton from '@/components/ui/pill-button';
import { getErrorMessage, getSubmitLabel } from '@/lib/request-error';

/** A form's main button, under the failure of its last attempt. */
export default function SubmitButton({
  label,
  error,
  isLoading,
  onPress,
}: {
  label: string;
  error: Error | null;
  isLoading: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <>
      <ErrorText message={error && getErrorMessage(error)} isCentered />
      <PillButton label={getSubmitLabel(label, error)} isLoading={isLoading} onPress={onPress} />
    </>
  );
}
