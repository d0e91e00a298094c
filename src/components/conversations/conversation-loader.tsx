import { type ReactNode, useState } from 'react';

import ConversationView from '@/components/conversations/conversation-view';
import EndedConversation from '@/components/conversations/ended-conversation';
import SafetySheet from '@/components/safety/safety-sheet';
import ErrorState from '@/components/ui/error-state';
import LoadingState from '@/components/ui/loading-state';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenHeader from '@/components/ui/screen-header';
import { useConversation } from '@/hooks/use-conversations';
import { useGoBack } from '@/hooks/use-go-back';
import { hasErrorCode } from '@/lib/request-error';

/** Shows a conversation in its current state. The safety sheet outlives a change of state, and so does a half-typed report. */
export default function ConversationLoader({ conversationId }: { conversationId: string }): ReactNode {
  const goBack = useGoBack();
  const { data: conversation, error, refetch } = useConversation(conversationId);
  const [menu, setMenu] = useState<{ messageId?: string } | null>(null);
  const isEnded = conversation?.state === 'ended';

  function renderPlaceholder(): ReactNode {
    if (isEnded) return <EndedConversation onOpenMenu={() => setMenu({})} />;
    if (hasErrorCode(error, 'conversation_not_found')) return <EndedConversation />;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }

  return (
    <>
      {conversation && !isEnded ? (
        <ConversationView conversation={conversation} onOpenMenu={(messageId) => setMenu({ messageId })} />
      ) : (
        <SafeScreen>
          <ScreenHeader hasBackButton />
          {renderPlaceholder()}
        </SafeScreen>
      )}
      {conversation && (
        <SafetySheet
          isVisible={menu !== null}
          target={isEnded ? { id: conversation.partnerId, displayName: 'this member' } : conversation.partner}
          subject={{ conversationId, ...menu }}
          isReportOnly={isEnded}
          onDismiss={() => setMenu(null)}
          onContactEnded={goBack}
        />
      )}
    </>
  );
}
