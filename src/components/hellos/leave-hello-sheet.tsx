import type { HelloSnapshot } from '@charmade/contract/hellos';
import type { ReactNode } from 'react';

import ConfirmSheet from '@/components/ui/confirm-sheet';
import { useGoBack } from '@/hooks/use-go-back';
import { useLeaveHello } from '@/hooks/use-hello';

export default function LeaveHelloSheet({
  hello,
  isVisible,
  onClose,
}: {
  hello: HelloSnapshot;
  isVisible: boolean;
  onClose: () => void;
}): ReactNode {
  const goBack = useGoBack();
  const { mutate: leaveHello } = useLeaveHello(hello.helloId);

  // Leaving never waits for the network. If the server does not hear of it, the Hello runs out as a Pass.
  function confirmLeave(): void {
    leaveHello();
    onClose();
    goBack();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      icon="exit-to-app"
      title="Leave this Hello?"
      message={
        hello.state === 'active'
          ? "It ends for both of you, and you won't see these messages again."
          : 'Leaving without choosing counts as a Pass.'
      }
      confirmLabel="Leave"
      cancelLabel="Stay"
      onConfirm={confirmLeave}
      onCancel={onClose}
    />
  );
}
