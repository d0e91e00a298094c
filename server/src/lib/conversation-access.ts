import type { ConversationDetail } from '@charmade/contract/conversations';

import { ApiError } from './api-error';

/** A member's view of a conversation. Null stands for a user who is not one of its two members. */
export interface ConversationAccess {
  state: ConversationDetail['state'];
  partnerId: string;
}

export function assertConversationMember(access: ConversationAccess | null): asserts access is ConversationAccess {
  if (!access) throw new ApiError(404, 'conversation_not_found', "We couldn't find that chat.");
}

export function assertConversationReadable(access: ConversationAccess | null): asserts access is ConversationAccess {
  assertConversationMember(access);
  if (access.state === 'ended') throw new ApiError(404, 'conversation_ended', 'This chat has ended');
}

export function assertConversationOpen(access: ConversationAccess | null): asserts access is ConversationAccess {
  assertConversationReadable(access);
  if (access.state === 'partner_deleted') {
    throw new ApiError(409, 'partner_deleted', 'This member has deleted their account.');
  }
  if (access.state === 'paused') {
    throw new ApiError(409, 'conversation_paused', 'This chat is paused until you both want to keep talking.');
  }
}
