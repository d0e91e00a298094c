import type { Candidate } from '@charmade/contract/candidates';
import type { LikeKind } from '@charmade/contract/likes';

import type { HttpReply } from './http';
import type { TestServer } from './server';
import { createTestUser, type TestUser, type TestUserOptions } from './users';
import { saveLikeCount } from '../server/src/repositories/likes';

/** Creates users in the order in which discovery lists them, named "Person 1", "Person 2" and so on. */
export async function createTestCandidates(
  server: TestServer,
  count: number,
  options: TestUserOptions = {},
): Promise<TestUser[]> {
  const users: TestUser[] = [];
  for (let position = count; position > 0; position--) {
    users.unshift(await createTestUser(server, { displayName: `Person ${position}`, photoCount: 0, ...options }));
  }
  return users;
}

export function sendTestLike(sender: TestUser, recipient: { id: string }, kind: LikeKind = 'like'): Promise<HttpReply> {
  return sender.sendRequest('PUT', `/likes/${recipient.id}`, { kind });
}

/** Returns the ids on the viewer's first page. */
export async function listCandidateIds(viewer: TestUser): Promise<string[]> {
  const { body } = await viewer.sendRequest('GET', '/candidates');
  return body.items.map(({ id }: Candidate) => id);
}

/** Sets how many of today's free likes `user` has sent. */
export async function setUsedLikeCount(server: TestServer, user: TestUser, likeCount: number): Promise<void> {
  const { body } = await user.sendRequest('GET', '/likes/allowance');
  await saveLikeCount(server.context.pool, user.id, likeCount, body.resetsAt);
}
