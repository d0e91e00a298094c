import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ErrorText from '@/components/ui/error-text';
import PillButton from '@/components/ui/pill-button';
import { useInviteAction } from '@/hooks/use-invites';
import { getErrorMessage } from '@/lib/request-error';
import { spacing } from '@/theme/tokens';

export default function InviteAnswerButtons({
  inviteId,
  isCompact = false,
}: {
  inviteId: string;
  /** Puts the two buttons side by side. */
  isCompact?: boolean;
}): ReactNode {
  const { mutate: submitAction, isPending, variables: action, error } = useInviteAction(inviteId);
  const pendingAction = isPending ? action : null;
  const sharedProps = { isCompact, style: isCompact && styles.rowButton };
  return (
    <>
      <ErrorText message={error && getErrorMessage(error)} isCentered />
      <View style={[styles.buttons, isCompact && styles.row]}>
        <PillButton
          {...sharedProps}
          label="Accept"
          isLoading={pendingAction === 'accept'}
          isDisabled={pendingAction === 'decline'}
          onPress={() => submitAction('accept')}
        />
        <PillButton
          {...sharedProps}
          label="Decline"
          variant="outlined"
          isLoading={pendingAction === 'decline'}
          isDisabled={pendingAction === 'accept'}
          onPress={() => submitAction('decline')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  rowButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
