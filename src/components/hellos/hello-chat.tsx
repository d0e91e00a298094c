import type { HelloSnapshot } from '@charmade/contract/hellos';
import type { ReactNode } from 'react';

import HelloChoicePanel from '@/components/hellos/hello-choice-panel';
import HelloGameInvite from '@/components/hellos/hello-game-invite';
import MessageComposer from '@/components/messages/message-composer';
import MessageList from '@/components/messages/message-list';
import EmptyState from '@/components/ui/empty-state';
import ErrorState from '@/components/ui/error-state';
import { useAccount } from '@/hooks/use-account';
import { useHelloMessages } from '@/hooks/use-hello-messages';
import { useRemainingSeconds } from '@/hooks/use-remaining-seconds';

export default function HelloChat({
  hello,
  partnerName,
  onOpenMessageMenu,
}: {
  hello: HelloSnapshot;
  partnerName: string;
  onOpenMessageMenu: (messageId: string) => void;
}): ReactNode {
  const { data: account } = useAccount();
  const { messages, pendingMessages, loadError, reload, sendText } = useHelloMessages(hello.helloId);
  const remainingSeconds = useRemainingSeconds(hello.stateEndsAt);
  const canWrite = hello.state === 'active' && remainingSeconds > 0;
  return (
    <>
      <MessageList
        messages={messages}
        pendingMessages={pendingMessages}
        ownId={account?.id}
        partnerName={partnerName}
        onOpenMenu={({ id }) => onOpenMessageMenu(id)}
        emptyState={
          loadError ? (
            <ErrorState error={loadError} onRetry={reload} />
          ) : (
            canWrite && (
              <EmptyState
                icon="hand-wave-outline"
                title={`Say hi to ${partnerName}`}
                message="You have three minutes. Then you each choose, in private, whether to keep talking."
              />
            )
          )
        }
      />
      {canWrite && <HelloGameInvite helloId={hello.helloId} />}
      <MessageComposer isDisabled={!canWrite} onSend={sendText} />
      {hello.state === 'deciding' && <HelloChoicePanel hello={hello} remainingSeconds={remainingSeconds} />}
    </>
  );
}
