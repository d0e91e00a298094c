import type { ReactNode } from 'react';

import { pickPhotos } from '@/adapters/photo-library';
import MessageComposer from '@/components/messages/message-composer';
import { useTypingAnnouncer } from '@/hooks/use-typing';
import type { PendingMessage } from '@/lib/pending-messages';
import { createUnreadablePhotoError } from '@/repositories/photos';
import { messageDrafts } from '@/stores/message-drafts';
import { runSystemModal } from '@/stores/sheets';
import { showErrorToast } from '@/stores/toasts';

/** The composer with what only a conversation has: a kept draft, typing events and photos. */
export default function ConversationComposer({
  conversationId,
  onSend,
}: {
  conversationId: string;
  onSend: (content: PendingMessage['content']) => void;
}): ReactNode {
  const announceTyping = useTypingAnnouncer(conversationId);

  function saveDraft(text: string): void {
    messageDrafts.set(conversationId, text);
    announceTyping(text);
  }

  function sendText(body: string): void {
    messageDrafts.delete(conversationId);
    onSend({ kind: 'text', body });
  }

  async function sendPhoto(): Promise<void> {
    try {
      const [localPhoto] = await runSystemModal(() => pickPhotos(1));
      if (localPhoto) onSend({ kind: 'photo', localPhoto });
    } catch {
      showErrorToast(createUnreadablePhotoError());
    }
  }

  return (
    <MessageComposer
      initialText={messageDrafts.get(conversationId)}
      onChangeText={saveDraft}
      onSend={sendText}
      onAttachPhoto={sendPhoto}
    />
  );
}
