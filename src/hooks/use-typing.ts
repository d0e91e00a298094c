import { useEffect, useRef, useState } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { useSocketEvent } from '@/hooks/use-socket';
import { announceTyping } from '@/repositories/messages';

const ANNOUNCEMENT_INTERVAL_MS = 3_000;
const INDICATOR_TIMEOUT_MS = 5_000;

/** True from a typing event until the partner's message arrives or the events stop. */
export function useIsPartnerTyping(conversationId: string, partnerId: string): boolean {
  const [eventCount, setEventCount] = useState(0);

  useSocketEvent('message:typing', (event) => {
    if (event.conversationId === conversationId) setEventCount((count) => count + 1);
  });
  useSocketEvent('message:created', ({ senderId }) => {
    if (senderId === partnerId) setEventCount(0);
  });

  useEffect(() => {
    if (eventCount === 0) return;
    const timer = setTimeout(() => setEventCount(0), INDICATOR_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [eventCount]);

  return eventCount > 0;
}

/** Returns a function to call on each edit. It tells the partner at the first character, then at intervals. */
export function useTypingAnnouncer(conversationId: string): (text: string) => void {
  const { socket } = useAppServices();
  const lastAnnouncedAtMs = useRef(0);

  return (text) => {
    const isDue = text.length === 1 || Date.now() - lastAnnouncedAtMs.current >= ANNOUNCEMENT_INTERVAL_MS;
    if (text === '' || !isDue) return;
    lastAnnouncedAtMs.current = Date.now();
    // A lost typing event needs neither a retry nor an error.
    announceTyping(socket, conversationId).catch(() => {});
  };
}
