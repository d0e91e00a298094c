import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import EmptyState from '@/components/ui/empty-state';
import PillButton from '@/components/ui/pill-button';

/** Names neither the partner nor the cause, so a block, an unmatch and a ban look the same. */
export default function EndedConversation({ onOpenMenu }: { onOpenMenu?: () => void }): ReactNode {
  const router = useRouter();
  return (
    <EmptyState icon="chat-remove-outline" title="This chat has ended" message="Its messages are no longer available.">
      <PillButton label="Back to Chats" onPress={() => router.dismissTo('/chats')} />
      {onOpenMenu && <PillButton label="Report" icon="flag-outline" variant="text" onPress={onOpenMenu} />}
    </EmptyState>
  );
}
