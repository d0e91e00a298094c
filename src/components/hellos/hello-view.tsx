import type { HelloSnapshot } from '@charmade/contract/hellos';
import { type ReactNode, useState } from 'react';

import HelloChat from '@/components/hellos/hello-chat';
import HelloHeader from '@/components/hellos/hello-header';
import HelloResult from '@/components/hellos/hello-result';
import LeaveHelloSheet from '@/components/hellos/leave-hello-sheet';
import ChatFrame from '@/components/messages/chat-frame';
import SafetySheet from '@/components/safety/safety-sheet';
import { useGoBack } from '@/hooks/use-go-back';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { usePublishLiveScreenStatus } from '@/hooks/use-is-live-screen-open';
import { getHelloResultKind } from '@/lib/hellos';

/** A loaded Hello: its chat or its result, and the sheets that must outlast the change between the two. */
export default function HelloView({ hello }: { hello: HelloSnapshot }): ReactNode {
  const goBack = useGoBack();
  const [isLeaving, setIsLeaving] = useState(false);
  const [safetySubject, setSafetySubject] = useState<{ messageId?: string } | null>(null);
  const resultKind = getHelloResultKind(hello);
  const partnerName = hello.partner?.displayName ?? 'this member';
  const requestLeave = (): void => setIsLeaving(true);
  const openSafetyMenu = (): void => setSafetySubject({});

  usePublishLiveScreenStatus(resultKind !== null);
  useHardwareBack(resultKind ? goBack : requestLeave);

  return (
    <>
      {resultKind ? (
        <HelloResult hello={hello} kind={resultKind} onOpenSafetyMenu={openSafetyMenu} />
      ) : (
        <ChatFrame header={<HelloHeader hello={hello} onLeave={requestLeave} onOpenSafetyMenu={openSafetyMenu} />}>
          <HelloChat
            hello={hello}
            partnerName={partnerName}
            onOpenMessageMenu={(messageId) => setSafetySubject({ messageId })}
          />
        </ChatFrame>
      )}
      <LeaveHelloSheet hello={hello} isVisible={isLeaving && !resultKind} onClose={() => setIsLeaving(false)} />
      <SafetySheet
        isVisible={safetySubject !== null}
        target={{ id: hello.partnerId, displayName: partnerName }}
        subject={{ helloId: hello.helloId, ...safetySubject }}
        onDismiss={() => setSafetySubject(null)}
        onContactEnded={goBack}
      />
    </>
  );
}
