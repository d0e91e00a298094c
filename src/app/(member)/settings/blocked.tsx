import type { Block } from '@charmade/contract/blocks';
import { type ReactNode, useState } from 'react';

import BlockedUserList from '@/components/safety/blocked-user-list';
import ConfirmSheet from '@/components/ui/confirm-sheet';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenHeader from '@/components/ui/screen-header';
import { useUnblockUser } from '@/hooks/use-blocks';

export default function BlockedUsersScreen(): ReactNode {
  const unblock = useUnblockUser();
  // Stays set while the sheet slides away.
  const [selectedBlock, setSelectedBlock] = useState<Block | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function requestUnblock(block: Block): void {
    unblock.reset();
    setSelectedBlock(block);
    setIsConfirming(true);
  }

  return (
    <SafeScreen>
      <ScreenHeader title="Blocked users" hasBackButton />
      <BlockedUserList onUnblock={requestUnblock} />
      {selectedBlock && (
        <ConfirmSheet
          isVisible={isConfirming}
          icon="account-check-outline"
          title={`Unblock ${selectedBlock.displayName}?`}
          message="You may see each other in Discover again. An earlier match or chat won't come back."
          confirmLabel="Unblock"
          isLoading={unblock.isPending}
          error={unblock.error}
          onConfirm={() => unblock.mutate(selectedBlock.userId, { onSuccess: () => setIsConfirming(false) })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </SafeScreen>
  );
}
