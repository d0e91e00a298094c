import type { Conversation } from '@charmade/contract/conversations';
import type { InviteRequest } from '@charmade/contract/invites';
import type { SystemEvent } from '@charmade/contract/messages';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ConnectionNotice from '@/components/conversations/connection-notice';
import ConversationComposer from '@/components/conversations/conversation-composer';
import ConversationHeader from '@/components/conversations/conversation-header';
import ConversationIntro from '@/components/conversations/conversation-intro';
import ConversationInvites from '@/components/conversations/conversation-invites';
import ReadOnlyNotice from '@/components/conversations/read-only-notice';
import InviteButton from '@/components/invites/invite-button';
import ChatFrame from '@/components/messages/chat-frame';
import MessageList from '@/components/messages/message-list';
import MessageListSkeleton from '@/components/messages/message-list-skeleton';
import PhotoViewer from '@/components/messages/photo-viewer';
import ErrorState from '@/components/ui/error-state';
import PillButton from '@/components/ui/pill-button';
import { useAccount } from '@/hooks/use-account';
import { useMessages, useReadPosition } from '@/hooks/use-messages';
import { useOutbox } from '@/hooks/use-outbox';

export default function ConversationView({
  conversation,
  onOpenMenu,
}: {
  conversation: Conversation;
  /** Opens the safety menu for one message, or for the whole conversation. */
  onOpenMenu: (messageId?: string) => void;
}): ReactNode {
  const { id: conversationId, partner } = conversation;
  const ownId = useAccount().data?.id;
  const history = useMessages(conversationId);
  const messages = history.data ?? [];
  const outbox = useOutbox(conversationId, messages);
  useReadPosition(conversationId, partner.id, messages);
  const [viewedMessageId, setViewedMessageId] = useState<string | null>(null);
  const viewedPhoto = messages.find(({ id }) => id === viewedMessageId)?.photo;
  const isOpen = conversation.state === 'open';
  const hasEarlierMessages = history.hasNextPage || !history.data;

  function loadEarlierMessages(): void {
    if (hasEarlierMessages) void history.fetchNextPage({ cancelRefetch: false });
  }

  function renderEmptyState(): ReactNode {
    if (history.data) return isOpen && <ConversationIntro partner={partner} />;
    return history.error ? <ErrorState error={history.error} onRetry={history.refetch} /> : <MessageListSkeleton />;
  }

  function renderInviteBack(event: SystemEvent): ReactNode {
    if (!isOpen || event.type !== 'missed_invite' || event.inviterId !== partner.id) return null;
    const request: InviteRequest =
      event.inviteKind === 'game'
        ? { kind: 'game', conversationId, origin: 'chat' }
        : { kind: 'hello', conversationId };
    return <InviteButton request={request} label="Invite back" variant="text" />;
  }

  return (
    <>
      <View aria-hidden={Boolean(viewedPhoto)} style={StyleSheet.absoluteFill}>
        <ChatFrame header={<ConversationHeader conversation={conversation} onOpenMenu={onOpenMenu} />}>
          <ConnectionNotice />
          <MessageList
            messages={messages}
            pendingMessages={outbox.pendingMessages}
            ownId={ownId}
            partnerName={partner.displayName}
            emptyState={renderEmptyState()}
            header={
              hasEarlierMessages ? (
                <PillButton
                  label="Earlier messages"
                  variant="text"
                  isLoading={history.isFetching}
                  onPress={loadEarlierMessages}
                />
              ) : null
            }
            onStartReached={loadEarlierMessages}
            onOpenMenu={({ id }) => onOpenMenu(id)}
            onOpenPhoto={setViewedMessageId}
            onRetry={outbox.retryMessage}
            onDiscard={outbox.discardMessage}
            renderSystemAction={renderInviteBack}
          />
          {isOpen ? (
            <>
              <ConversationInvites conversation={conversation} />
              <ConversationComposer conversationId={conversationId} onSend={outbox.sendMessage} />
            </>
          ) : (
            <ReadOnlyNotice conversation={conversation} />
          )}
        </ChatFrame>
      </View>
      {viewedPhoto && <PhotoViewer photo={viewedPhoto} onClose={() => setViewedMessageId(null)} />}
    </>
  );
}
