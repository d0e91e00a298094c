import { type ReactNode, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { AccessibilityInfo, BackHandler, StyleSheet, View } from 'react-native';

import AccountMenuButton from '@/components/accounts/account-menu-button';
import { SETUP_STEPS } from '@/components/profile/setup-steps';
import StepProgress from '@/components/profile/step-progress';
import AppText from '@/components/ui/app-text';
import FormScreen from '@/components/ui/form-screen';
import RoundIconButton from '@/components/ui/round-icon-button';
import SubmitButton from '@/components/ui/submit-button';
import { isUploading } from '@/hooks/use-draft-photos';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useCreateProfile } from '@/hooks/use-own-profile';
import { toProfileInput, useSetupForm } from '@/hooks/use-profile-form';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

export default function ProfileSetupForm(): ReactNode {
  const form = useSetupForm();
  const creation = useCreateProfile();
  const [step, setStep] = useState(SETUP_STEPS[0]);
  const stepIndex = SETUP_STEPS.indexOf(step);
  const isLastStep = stepIndex === SETUP_STEPS.length - 1;
  const fieldNames = step.fields.map(({ name }) => name);
  const photos = useWatch({ control: form.control, name: 'photos' });
  const isWaitingForUpload = fieldNames.includes('photos') && photos.some(isUploading);

  const submitForm = form.handleSubmit(({ genders, ...values }) =>
    creation.mutate({ profile: toProfileInput(values), genders }),
  );

  function openStep(index: number): void {
    const newStep = SETUP_STEPS[index] ?? step;
    creation.reset();
    setStep(newStep);
    AccessibilityInfo.announceForAccessibility(newStep.title);
  }

  async function completeStep(): Promise<void> {
    if (await form.trigger(fieldNames, { shouldFocus: true })) openStep(stepIndex + 1);
  }

  useHardwareBack(() => (stepIndex > 0 ? openStep(stepIndex - 1) : BackHandler.exitApp()));

  return (
    <FormProvider {...form}>
      <FormScreen
        // Each step starts scrolled to its top.
        key={stepIndex}
        header={
          <View style={styles.header}>
            <View style={styles.backButtonSlot}>
              {stepIndex > 0 && (
                <RoundIconButton icon="arrow-left" label="Back" onPress={() => openStep(stepIndex - 1)} />
              )}
            </View>
            <StepProgress stepIndex={stepIndex} stepCount={SETUP_STEPS.length} />
            <AccountMenuButton />
          </View>
        }
        footer={
          <SubmitButton
            label={isLastStep ? 'Start meeting people' : 'Continue'}
            error={creation.error}
            isLoading={creation.isPending || isWaitingForUpload}
            onPress={isLastStep ? submitForm : completeStep}
          />
        }
      >
        <View style={styles.introduction}>
          <AppText role="heading" variant="headlineLarge">
            {step.title}
          </AppText>
          <AppText color="onSurfaceVariant">{step.message}</AppText>
        </View>
        {step.fields.map(({ name, Field }) => (
          <Field key={name} />
        ))}
      </FormScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  backButtonSlot: { width: MIN_TOUCH_SIZE },
  introduction: { gap: spacing.sm, paddingBottom: spacing.xs },
});
