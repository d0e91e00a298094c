import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import type { AppIconName } from '@/components/ui/app-icon';
import EmptyState from '@/components/ui/empty-state';
import PillButton from '@/components/ui/pill-button';

/** Stands in for a game or a Hello that the server does not know. */
export default function LiveScreenNotFound({ icon, title }: { icon: AppIconName; title: string }): ReactNode {
  const router = useRouter();
  return (
    <EmptyState icon={icon} title={title} message="You can start a new one from any chat.">
      <PillButton label="Go to Chats" onPress={() => router.dismissTo('/chats')} />
    </EmptyState>
  );
}
