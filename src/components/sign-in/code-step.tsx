import { credentialsSchema, SIGN_IN_CODE_LENGTH } from '@charmade/contract/sessions';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import CodeField from '@/components/sign-in/code-field';
import ResendCodeButton from '@/components/sign-in/resend-code-button';
import AppText from '@/components/ui/app-text';
import ErrorText from '@/components/ui/error-text';
import FormScreen from '@/components/ui/form-screen';
import PillButton from '@/components/ui/pill-button';
import RoundIconButton from '@/components/ui/round-icon-button';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useSubmitSignInCode } from '@/hooks/use-sign-in';
import { getErrorMessage, getSubmitLabel, hasErrorCode } from '@/lib/request-error';
import { showToast } from '@/stores/toasts';
import { spacing } from '@/theme/tokens';

export default function CodeStep({
  email,
  resendAvailableAt,
  onCodeSent,
  onBack,
}: {
  email: string;
  resendAvailableAt: string | null;
  onCodeSent: (email: string) => void;
  onBack: () => void;
}): ReactNode {
  const signIn = useSubmitSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const {
    field: { ref, value: code, onChange },
    fieldState,
  } = useController({ control, name: 'code' });
  const errorMessage = fieldState.error?.message ?? (signIn.error && getErrorMessage(signIn.error));
  useHardwareBack(onBack);

  const submitCode = handleSubmit((credentials) =>
    signIn.mutate(credentials, { onError: (error) => hasErrorCode(error, 'wrong_code') && onChange('') }),
  );

  function changeCode(nextCode: string): void {
    if (signIn.isPending || nextCode === code) return;
    signIn.reset();
    onChange(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void submitCode();
  }

  function handleCodeSent(): void {
    signIn.reset();
    onChange('');
    onCodeSent(email);
    showToast('A new code is on its way.');
  }

  return (
    <FormScreen
      header={<RoundIconButton icon="arrow-left" label="Back" onPress={onBack} style={styles.backButton} />}
      footer={
        <PillButton
          label={getSubmitLabel('Continue', signIn.error)}
          isLoading={signIn.isPending}
          onPress={submitCode}
        />
      }
    >
      <AppText role="heading" variant="headlineLarge">
        Check your email
      </AppText>
      <AppText color="onSurfaceVariant">
        Enter the code we sent to <AppText variant="titleMedium">{email}</AppText>. Not there? Try your spam folder.
      </AppText>
      <CodeField ref={ref} code={code} isInvalid={Boolean(errorMessage)} onChange={changeCode} />
      <ErrorText message={errorMessage} />
      <ResendCodeButton email={email} availableAt={resendAvailableAt} onCodeSent={handleCodeSent} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ backButton: { marginHorizontal: spacing.sm, marginVertical: spacing.xs } });
