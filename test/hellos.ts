import { randomUUID } from 'node:crypto';

import type { InviteRequest } from '@charmade/contract/invites';

import { createMatchedPair } from './matches';
import type { TestServer } from './server';
import type { TestSocket } from './sockets';
import { createTestUser, type TestUser } from './users';

interface ConnectedPair {
  firstUser: TestUser;
  secondUser: TestUser;
  firstSocket: TestSocket;
  secondSocket: TestSocket;
}

export interface TestHello extends ConnectedPair {
  helloId: string;
}

async function connectPair(firstUser: TestUser, secondUser: TestUser): Promise<ConnectedPair> {
  const [firstSocket, secondSocket] = await Promise.all([firstUser.connectSocket(), secondUser.connectSocket()]);
  return { firstUser, secondUser, firstSocket, secondSocket };
}

/** Creates Maya and Sam, who are online and have not matched. Sam is open to Hellos. */
export async function createStrangers(server: TestServer): Promise<ConnectedPair> {
  const firstUser = await createTestUser(server, { displayName: 'Maya' });
  const secondUser = await createTestUser(server, { displayName: 'Sam', gender: 'man', isOpenToHellos: true });
  return connectPair(firstUser, secondUser);
}

/** Sends an invite and accepts it. Returns the ids of what it started. */
export async function sendAcceptedInvite(
  sender: TestUser,
  recipient: TestUser,
  request: InviteRequest,
): Promise<{ helloId: string; gameId: string }> {
  const invite = await sender.sendRequest('POST', '/invites', request);
  if (invite.status !== 200) throw new Error(`POST /invites failed with ${invite.body.code}`);
  const acceptance = await recipient.sendRequest('POST', `/invites/${invite.body.id}/accept`);
  if (acceptance.status !== 200) throw new Error(`POST /invites/:id/accept failed with ${acceptance.body.code}`);
  return acceptance.body;
}

/** Starts a Hello that Maya has requested from Sam, a stranger. */
export async function startStrangerHello(server: TestServer): Promise<TestHello> {
  const pair = await createStrangers(server);
  const { firstUser, secondUser } = pair;
  const { helloId } = await sendAcceptedInvite(firstUser, secondUser, { kind: 'hello', userId: secondUser.id });
  return { ...pair, helloId };
}

/** Starts a Hello from the conversation of Maya and Sam. */
export async function startMatchedHello(server: TestServer): Promise<TestHello> {
  const { firstUser, secondUser, conversationId } = await createMatchedPair(server);
  const pair = await connectPair(firstUser, secondUser);
  const { helloId } = await sendAcceptedInvite(firstUser, secondUser, { kind: 'hello', conversationId });
  return { ...pair, helloId };
}

export function sendHelloText(socket: TestSocket, helloId: string, body: string): ReturnType<TestSocket['sendEvent']> {
  return socket.sendEvent('hello:send-message', { id: randomUUID(), helloId, body });
}
