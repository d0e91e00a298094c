import type { ReactNode } from 'react';

import ErrorText from '@/components/ui/error-text';
import PillButton from '@/components/ui/pill-button';
import { useRemainingSeconds } from '@/hooks/use-remaining-seconds';
import { useRequestSignInCode } from '@/hooks/use-sign-in';
import { getErrorMessage } from '@/lib/request-error';

export default function ResendCodeButton({
  email,
  availableAt,
  onCodeSent,
}: {
  email: string;
  availableAt: string | null;
  onCodeSent: () => void;
}): ReactNode {
  const { mutate, isPending, error } = useRequestSignInCode();
  const remainingSeconds = useRemainingSeconds(availableAt);
  return (
    <>
      <PillButton
        label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
        variant="text"
        isDisabled={remainingSeconds > 0}
        isLoading={isPending}
        onPress={() => mutate(email, { onSuccess: onCodeSent })}
      />
      <ErrorText message={error && getErrorMessage(error)} isCentered />
    </>
  );
}
