import type { HttpReply } from './http';
import { createMatchedPair } from './matches';
import type { TestServer } from './server';
import type { TestUser } from './users';

interface PendingInvite {
  sender: TestUser;
  recipient: TestUser;
  conversationId: string;
  inviteId: string;
  /** The invite's REST path. */
  path: string;
}

export function sendGameInvite(sender: TestUser, conversationId: string): Promise<HttpReply> {
  return sender.sendRequest('POST', '/invites', { kind: 'game', conversationId });
}

export async function createPendingInvite(server: TestServer): Promise<PendingInvite> {
  const { firstUser: sender, secondUser: recipient, conversationId } = await createMatchedPair(server);
  const { body } = await sendGameInvite(sender, conversationId);
  return { sender, recipient, conversationId, inviteId: body.id, path: `/invites/${body.id}` };
}

export async function listInviteStates(user: TestUser): Promise<string[]> {
  const { body } = await user.sendRequest('GET', '/invites');
  return body.items.map(({ state }: { state: string }) => state);
}

export async function countGames(server: TestServer): Promise<number> {
  return (await server.queryRows('SELECT id FROM games')).length;
}
