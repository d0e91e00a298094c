import type { ReactNode } from 'react';

import ConfirmSheet from '@/components/ui/confirm-sheet';
import { useHasGold } from '@/hooks/use-account';
import { useDeleteAccount } from '@/hooks/use-delete-account';

const CONSEQUENCES =
  'Your account, profile and photos are erased for good. Any messages you sent stay in their chats, under “Deleted member”.';

export default function DeleteAccountSheet({
  isVisible,
  onCancel,
}: {
  isVisible: boolean;
  onCancel: () => void;
}): ReactNode {
  const hasGold = useHasGold();
  const { mutate, reset, isPending, error } = useDeleteAccount();
  return (
    <ConfirmSheet
      isVisible={isVisible}
      icon="trash-can-outline"
      title="Delete your account?"
      message={hasGold ? `${CONSEQUENCES} Your remaining Gold ends too.` : CONSEQUENCES}
      confirmLabel="Delete my account"
      isDestructive
      isLoading={isPending}
      error={error}
      onConfirm={mutate}
      onCancel={() => {
        if (isPending) return;
        reset();
        onCancel();
      }}
    />
  );
}
