import { useEffect } from 'react';

import { useAccount } from '@/hooks/use-account';
import { useAppServices } from '@/hooks/use-app-services';
import { useOnSocketConnect, useSocketEvent } from '@/hooks/use-socket';
import { uploadPhoto } from '@/repositories/photos';
import {
  cacheMessage,
  createConversationListQuery,
  refetchAllConversations,
  refetchConversation,
} from '@/stores/conversation-cache';
import { messageDrafts } from '@/stores/message-drafts';
import { outboxStore } from '@/stores/outbox';
import { startOutboxSender } from '@/stores/outbox-sender';

/** Keeps the cached chats current and the outbox running, on every screen of a signed-in member. */
export default function ChatSync(): null {
  const { api, socket, queryClient, cacheStorage } = useAppServices();
  const ownId = useAccount().data?.id;

  useSocketEvent('message:created', ({ conversationId, ...message }) =>
    cacheMessage(queryClient, conversationId, message, message.senderId === ownId),
  );
  useSocketEvent('conversation:changed', ({ conversationId }) => refetchConversation(queryClient, conversationId));
  useOnSocketConnect(async () => {
    await refetchAllConversations(queryClient);
    // Chats then opens without a skeleton. With `static`, a list that is already cached is not requested.
    await queryClient.prefetchInfiniteQuery({ ...createConversationListQuery(api), staleTime: 'static' });
  });

  useEffect(() => {
    const stopOutboxSender = startOutboxSender({
      store: outboxStore,
      storage: cacheStorage,
      socket,
      uploadPhoto: (photo) => uploadPhoto(api, photo),
    });
    return () => {
      stopOutboxSender();
      messageDrafts.clear();
    };
  }, [api, socket, cacheStorage]);

  return null;
}
