import { type ReportForm, reportFormSchema, type ReportSubject } from '@charmade/contract/reports';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import ReportStep from '@/components/safety/report-step';
import SafetyMenu from '@/components/safety/safety-menu';
import BottomSheet from '@/components/ui/bottom-sheet';
import ConfirmPrompt from '@/components/ui/confirm-prompt';
import { useBlockUser, useUnmatchPartner } from '@/hooks/use-blocks';
import { useCreateReport } from '@/hooks/use-reports';
import { showToast } from '@/stores/toasts';

type Step = 'menu' | 'report' | 'discard' | 'reported' | 'block' | 'unmatch';

/** One use of a `SafetySheet`, from its menu until it closes. */
export default function SafetySteps({
  isVisible,
  target,
  subject,
  isReportOnly = false,
  onDismiss,
  onContactEnded,
  children,
}: {
  isVisible: boolean;
  target: { id: string; displayName: string };
  /** What a report is about. Without it, the report is about the profile. A conversation also offers Unmatch. */
  subject?: ReportSubject;
  /** Skips the menu, for a conversation that has ended. */
  isReportOnly?: boolean;
  onDismiss: () => void;
  /** Called after a block or an unmatch. */
  onContactEnded?: () => void;
  /** Shown above the menu's own rows. */
  children?: ReactNode;
}): ReactNode {
  const [step, setStep] = useState<Step>(isReportOnly ? 'report' : 'menu');
  const form = useForm<ReportForm>({ resolver: zodResolver(reportFormSchema), defaultValues: { text: '' } });
  const report = useCreateReport();
  const block = useBlockUser();
  const unmatch = useUnmatchPartner();
  const name = target.displayName;
  const conversationId = subject?.conversationId;

  function requestDismissal(): void {
    if (report.isPending || block.isPending || unmatch.isPending) return;
    if (step === 'discard') setStep('report');
    else if (step === 'report' && form.getValues('text')?.trim()) setStep('discard');
    else onDismiss();
  }

  function handleContactEnded(toastMessage: string): void {
    showToast(toastMessage);
    onDismiss();
    onContactEnded?.();
  }

  const submitReport = form.handleSubmit((values) =>
    report.mutate({ ...values, ...subject, targetId: target.id }, { onSuccess: () => setStep('reported') }),
  );

  const blockPromptProps = {
    confirmLabel: 'Block',
    isDestructive: true,
    isLoading: block.isPending,
    error: block.error,
    onConfirm: (): void => block.mutate(target.id, { onSuccess: () => handleContactEnded(`You blocked ${name}.`) }),
    onCancel: onDismiss,
  };

  return (
    <BottomSheet isVisible={isVisible} label="Safety" hasFieldAtEnd={step === 'report'} onDismiss={requestDismissal}>
      {step === 'menu' && (
        <SafetyMenu
          displayName={name}
          isAboutMessage={Boolean(subject?.messageId)}
          canUnmatch={Boolean(conversationId)}
          onSelect={setStep}
          onCancel={onDismiss}
        >
          {children}
        </SafetyMenu>
      )}
      {step === 'report' && (
        <ReportStep
          displayName={name}
          control={form.control}
          isLoading={report.isPending}
          error={report.error}
          onSubmit={submitReport}
          onCancel={requestDismissal}
        />
      )}
      {step === 'discard' && (
        <ConfirmPrompt
          icon="flag-remove-outline"
          title="Discard this report?"
          message="It hasn't been sent, and what you wrote will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep writing"
          isDestructive
          onConfirm={onDismiss}
          onCancel={() => setStep('report')}
        />
      )}
      {step === 'reported' && (
        <ConfirmPrompt
          icon="shield-check-outline"
          title="Report sent"
          message={`Thank you. A moderator will look into it. Do you want to block ${name} too? They won't be told.`}
          cancelLabel="Not now"
          {...blockPromptProps}
        />
      )}
      {step === 'block' && (
        <ConfirmPrompt
          icon="cancel"
          title={`Block ${name}?`}
          message="You won't see each other anywhere on Charmade, and any chat or game you share ends now. They won't be told."
          {...blockPromptProps}
        />
      )}
      {step === 'unmatch' && conversationId && (
        <ConfirmPrompt
          icon="heart-off-outline"
          title={`Unmatch ${name}?`}
          message="Your chat ends for both of you, and you won't see each other again. This can't be undone."
          confirmLabel="Unmatch"
          isDestructive
          isLoading={unmatch.isPending}
          error={unmatch.error}
          onConfirm={() =>
            unmatch.mutate(conversationId, { onSuccess: () => handleContactEnded(`You unmatched ${name}.`) })
          }
          onCancel={onDismiss}
        />
      )}
    </BottomSheet>
  );
}
