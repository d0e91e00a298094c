import type { ReactNode } from 'react';

import CodeStep from '@/components/sign-in/code-step';
import EmailStep from '@/components/sign-in/email-step';
import { useSignInProgress } from '@/hooks/use-sign-in';

export default function WelcomeScreen(): ReactNode {
  const { step, email, resendAvailableAt, showCodeStep, showEmailStep } = useSignInProgress();

  if (step === 'restoring') return null;
  if (step === 'email') return <EmailStep initialEmail={email} onCodeSent={showCodeStep} />;
  return (
    <CodeStep email={email} resendAvailableAt={resendAvailableAt} onCodeSent={showCodeStep} onBack={showEmailStep} />
  );
}
