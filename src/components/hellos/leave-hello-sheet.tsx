import type { HelloSnapshot } from '@charmade/contract/hellos';
import type { ReactNode } from 'react';

import ConfirmSheet from '@/components/ui/confirm-sheet';
import { useAppServices } from '@/hooks/use-app-services';
import { useGoBack } from '@/hooks/use-go-back';
import { sendLeave } from '@/repositories/leaves';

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
  const { socket, cacheStorage } = useAppServices();

  // Leaving never waits for the network. After a failure, the next connect repeats the request.
  function confirmLeave(): void {
    sendLeave(socket, cacheStorage, { helloId: hello.helloId }).catch(() => {});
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
