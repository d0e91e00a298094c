import type { Message } from '@charmade/contract/messages';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { PendingMessage } from '@/lib/pending-messages';

const TIME_HEADING_GAP_MINUTES = 30;

interface TimelineMessage extends Pick<Message, 'id' | 'kind' | 'body' | 'systemEvent' | 'sentAt'> {
  photoUrl: string | null;
  isOwn: boolean;
  state: PendingMessage['state'] | 'sent';
  errorMessage?: string;
}

/** One row of a chat: a stored or pending message, and how it relates to its neighbours. */
export interface TimelineItem extends TimelineMessage {
  hasTimeHeading: boolean;
  /** True when the row above is a bubble from the same sender. */
  continuesGroup: boolean;
  isLatest: boolean;
}

function convertStoredMessage(message: Message, ownId: string | undefined): TimelineMessage {
  const { id, kind, body, systemEvent, sentAt, photo, senderId } = message;
  return {
    id,
    kind,
    body,
    systemEvent,
    sentAt,
    photoUrl: photo?.thumbnailUrl ?? null,
    isOwn: senderId === ownId,
    state: 'sent',
  };
}

function convertPendingMessage({ id, content, createdAt, state, errorMessage }: PendingMessage): TimelineMessage {
  return {
    id,
    kind: content.kind,
    body: content.kind === 'text' ? content.body : null,
    photoUrl: content.kind === 'photo' ? content.localPhoto.uri : null,
    systemEvent: null,
    sentAt: createdAt,
    isOwn: true,
    state,
    errorMessage,
  };
}

/** Lists `messages` (oldest first), then the pending messages that are not among them. */
export function buildTimeline(
  messages: Message[],
  pendingMessages: PendingMessage[],
  ownId: string | undefined,
): TimelineItem[] {
  const storedIds = new Set(messages.map(({ id }) => id));
  const timeline = [
    ...messages.map((message) => convertStoredMessage(message, ownId)),
    ...pendingMessages.filter(({ id }) => !storedIds.has(id)).map(convertPendingMessage),
  ];
  return timeline.map((message, index) => {
    const previous = timeline[index - 1];
    const hasTimeHeading =
      !previous || differenceInMinutes(message.sentAt, previous.sentAt) >= TIME_HEADING_GAP_MINUTES;
    const continuesGroup = !hasTimeHeading && previous.kind !== 'system' && previous.isOwn === message.isOwn;
    return { ...message, hasTimeHeading, continuesGroup, isLatest: index === timeline.length - 1 };
  });
}
