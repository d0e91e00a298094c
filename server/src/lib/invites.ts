import type { Invite } from '@charmade/contract/invites';

import { ApiError } from './api-error';

const CLOSED_MESSAGES = {
  accepted: 'That invite has already been accepted.',
  declined: 'That invite has already been declined.',
  expired: 'That invite has expired.',
  cancelled: 'That invite is no longer open.',
};

export type ClosedInviteState = Exclude<Invite['state'], 'pending'>;

interface InviteStatus {
  state: Invite['state'];
  expiresAt: Date;
}

export function createInviteNotFoundError(): ApiError {
  return new ApiError(404, 'invite_not_found', "We couldn't find that invite.");
}

export function isInviteOverdue(invite: InviteStatus, now: Date): boolean {
  return invite.expiresAt <= now;
}

/** A request whose reply was lost can be repeated for as long as the invite would have lasted. */
export function isRepeatedAnswer(invite: InviteStatus, answer: ClosedInviteState, now: Date): boolean {
  return invite.state === answer && !isInviteOverdue(invite, now);
}

/** An overdue invite counts as expired, even before the expiry job has reached it. */
export function assertInviteAnswerable(invite: InviteStatus, now: Date): void {
  const state = invite.state === 'pending' && isInviteOverdue(invite, now) ? 'expired' : invite.state;
  if (state !== 'pending') throw new ApiError(409, `invite_${state}`, CLOSED_MESSAGES[state]);
}
