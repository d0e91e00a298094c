import type { Invite, InviteRequest } from '@charmade/contract/invites';

/** Adds or updates `invite`. Replies and events arrive in any order, so a closed invite never changes again. */
export function mergeInvite(invites: Invite[], invite: Invite): Invite[] {
  if (!invites.some(({ id }) => id === invite.id)) return [...invites, invite];
  return invites.map((known) => (known.id === invite.id && known.state === 'pending' ? invite : known));
}

export function isAwaitingOwnAnswer(invite: Invite): boolean {
  return invite.state === 'pending' && invite.direction === 'received';
}

export function isAwaitingPartnerAnswer(invite: Invite): boolean {
  return invite.state === 'pending' && invite.direction === 'sent';
}

/** Whether `invite` was sent in the conversation or Hello that `request` names, or to its user. */
export function hasSameTarget(invite: Invite, request: InviteRequest): boolean {
  if ('conversationId' in request) return invite.conversationId === request.conversationId;
  if ('helloId' in request) return invite.helloId === request.helloId;
  return invite.partner.id === request.userId;
}
