import type { TestServer } from './server';
import { createTestUser, type TestUser } from './users';
import { runInTransaction } from '../server/src/repositories/database';
import { createMatch } from '../server/src/services/matches';

export interface MatchedPair {
  firstUser: TestUser;
  secondUser: TestUser;
  conversationId: string;
}

/** Matches two users, with a source that opens no match screen. Returns the conversation's id. */
export async function createTestMatch(
  server: TestServer,
  firstUser: { id: string },
  secondUser: { id: string },
): Promise<string> {
  const { context } = server;
  const match = await runInTransaction(context.pool, (db) =>
    createMatch(context, db, [firstUser.id, secondUser.id], 'hello'),
  );
  return match.conversationId;
}

/** Creates Maya and Sam, who share a conversation. */
export async function createMatchedPair(server: TestServer): Promise<MatchedPair> {
  const firstUser = await createTestUser(server, { displayName: 'Maya' });
  const secondUser = await createTestUser(server, { displayName: 'Sam', gender: 'man' });
  return { firstUser, secondUser, conversationId: await createTestMatch(server, firstUser, secondUser) };
}
