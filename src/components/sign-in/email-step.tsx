import { codeRequestSchema } from '@charmade/contract/sessions';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import WelcomeIllustration from '@/components/sign-in/welcome-illustration';
import AppText from '@/components/ui/app-text';
import PillButton from '@/components/ui/pill-button';
import SafeScreen from '@/components/ui/safe-screen';
import TextField from '@/components/ui/text-field';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useRequestSignInCode } from '@/hooks/use-sign-in';
import { getErrorMessage, getSubmitLabel, hasErrorCode } from '@/lib/request-error';
import { CONTROL_HEIGHT, spacing } from '@/theme/tokens';

// Keeps the button, and an error of up to three lines, above the keyboard.
const KEYBOARD_OFFSET = 2 * (CONTROL_HEIGHT + spacing.md);

export default function EmailStep({
  initialEmail,
  onCodeSent,
}: {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}): ReactNode {
  const router = useRouter();
  const isCompact = useIsNarrowScreen();
  const codeRequest = useRequestSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'email' });
  const requestErrorMessage = codeRequest.error ? getErrorMessage(codeRequest.error) : undefined;

  const sendCode = handleSubmit(({ email }) => {
    if (!codeRequest.isPending) codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  return (
    <SafeScreen>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <AppText variant="headlineSmall" color="primary">
          Charmade
        </AppText>
        <WelcomeIllustration isCompact={isCompact} />
        <AppText role="heading" variant={isCompact ? 'headlineMedium' : 'headlineLarge'}>
          {'Skip the small talk.\nAct it out.'}
        </AppText>
        <AppText color="onSurfaceVariant">Meet over a game of video charades.</AppText>
        <TextField
          ref={ref}
          label="Email address"
          isLabelHidden
          value={value}
          onChangeText={(text) => {
            onChange(text);
            if (codeRequest.isError) codeRequest.reset();
          }}
          onSubmitEditing={() => sendCode()}
          errorMessage={fieldState.error?.message ?? requestErrorMessage}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          submitBehavior="submit"
        />
        {codeRequest.isError && hasErrorCode(codeRequest.error, 'rate_limited') ? (
          <PillButton label="I already have a code" onPress={() => onCodeSent(codeRequest.variables)} />
        ) : (
          <PillButton
            label={getSubmitLabel('Send me a code', codeRequest.error)}
            isLoading={codeRequest.isPending}
            onPress={sendCode}
          />
        )}
        <View>
          <AppText variant="bodyMedium" color="onSurfaceVariant" isCentered>
            Your camera stays off until you say so.
          </AppText>
          <View style={styles.links}>
            <PillButton label="Community rules" variant="text" onPress={() => router.navigate('/rules')} />
            <PillButton label="Privacy" variant="text" onPress={() => router.navigate('/privacy')} />
          </View>
        </View>
      </KeyboardAwareScrollView>
    </SafeScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
