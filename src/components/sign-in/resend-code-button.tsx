import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '@/components/ui/app-text';
import ErrorText from '@/components/ui/error-text';
import PillButton from '@/components/ui/pill-button';
import { useRemainingSeconds } from '@/hooks/use-remaining-seconds';
import { useRequestSignInCode } from '@/hooks/use-sign-in';
import { formatCountdown } from '@/lib/countdown';
import { getErrorMessage } from '@/lib/request-error';
import { spacing } from '@/theme/tokens';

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

  if (remainingSeconds > 0) {
    return (
      <AppText color="onSurfaceVariant" isCentered style={styles.countdown}>
        You can ask for a new code in {formatCountdown(remainingSeconds)}
      </AppText>
    );
  }
  return (
    <>
      <PillButton
        label="Send a new code"
        variant="text"
        isLoading={isPending}
        onPress={() => mutate(email, { onSuccess: onCodeSent })}
      />
      <ErrorText message={error && getErrorMessage(error)} isCentered />
    </>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: spacing.md, fontVariant: ['tabular-nums'] } });
