import type { ReactNode } from 'react';

import ActionRow from '@/components/ui/action-row';
import RowGroup from '@/components/ui/row-group';

export default function AccountRows({
  onSignOut,
  onDelete,
}: {
  onSignOut: () => void;
  onDelete: () => void;
}): ReactNode {
  return (
    <RowGroup>
      <ActionRow icon="logout" title="Sign out" onPress={onSignOut} />
      <ActionRow icon="trash-can-outline" title="Delete account" isDestructive onPress={onDelete} />
    </RowGroup>
  );
}
