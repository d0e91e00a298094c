import type { ReactNode } from 'react';

import ConnectionNotice from '@/components/conversations/connection-notice';
import ConversationList from '@/components/conversations/conversation-list';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenHeader from '@/components/ui/screen-header';

export default function ChatsScreen(): ReactNode {
  return (
    <SafeScreen hasBottomInset={false}>
      <ScreenHeader title="Chats" />
      <ConnectionNotice />
      <ConversationList />
    </SafeScreen>
  );
}
