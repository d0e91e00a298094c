import {
  type Invite,
  type InviteAction,
  invitePageSchema,
  type InviteRequest,
  inviteSchema,
} from '@charmade/contract/invites';

import type { ApiClient } from '@/repositories/api-client';

export async function listRecentInvites(api: ApiClient): Promise<Invite[]> {
  const page = await api.sendRequest('GET', '/invites', invitePageSchema);
  return page.items;
}

export function sendInvite(api: ApiClient, request: InviteRequest): Promise<Invite> {
  return api.sendRequest('POST', '/invites', inviteSchema, { data: request });
}

export function submitInviteAction(api: ApiClient, inviteId: string, action: InviteAction): Promise<Invite> {
  return api.sendRequest('POST', `/invites/${inviteId}/${action}`, inviteSchema);
}
