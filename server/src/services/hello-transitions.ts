import type { ServiceContext } from './context';
import { moveHelloMessages } from './conversations';
import { announceHello } from './hello-snapshots';
import { cancelPendingInvites } from './invite-cancellation';
import { applyChoiceOutcome } from './private-choices';
import { advanceHello, assertHelloParticipant, getHelloVersion, type Hello } from '../lib/hellos';
import { PAIR_INDEXES } from '../lib/pairs';
import { deleteActiveParticipants, markParticipantsDeciding } from '../repositories/active-participants';
import type { Transaction } from '../repositories/database';
import { type HelloRow, lockHelloRow, lockHelloUsers, updateHello } from '../repositories/hellos';

async function updateParticipants(db: Transaction, { id, state, userIds, choices }: Hello): Promise<void> {
  const finishedUserIds = userIds.filter((_userId, index) => state !== 'deciding' || choices[index] !== null);
  if (finishedUserIds.length > 0) await deleteActiveParticipants(db, finishedUserIds, id);
  else await markParticipantsDeciding(db, userIds, id);
}

/** Saves a change to a locked Hello, and tells only the users who can see it. */
export async function saveHello(
  context: ServiceContext,
  db: Transaction,
  previous: HelloRow,
  next: Hello,
): Promise<HelloRow> {
  const hello = { ...previous, ...next };
  const [userId, partnerId] = hello.userIds;
  await Promise.all([
    updateHello(db, hello),
    updateParticipants(db, hello),
    // A game invite sent inside the Hello ends with its three minutes.
    previous.state === 'active' && cancelPendingInvites(context, db, { userId, partnerId }),
  ]);

  const viewerIndexes = PAIR_INDEXES.filter(
    (index) => getHelloVersion(hello, index) > getHelloVersion(previous, index),
  );
  announceHello(context, db, hello, viewerIndexes);
  return hello;
}

/** Saves a choice or a passed deadline. When that finishes the Hello, its private choices take effect. */
export async function saveHelloProgress(
  context: ServiceContext,
  db: Transaction,
  previous: HelloRow,
  next: Hello,
): Promise<HelloRow> {
  if (next.state === 'deciding') return saveHello(context, db, previous, next);
  const conversationId = await applyChoiceOutcome(context, db, { ...next, source: 'hello' });
  const [, hello] = await Promise.all([
    conversationId && next.state === 'matched' && moveHelloMessages(context, db, next.id, conversationId),
    saveHello(context, db, previous, { ...next, conversationId }),
  ]);
  return hello;
}

/** Locks both users and then their Hello, and applies any deadline that has passed. */
export async function lockAndAdvanceHello(
  context: ServiceContext,
  db: Transaction,
  userId: string,
  helloId: string,
): Promise<HelloRow> {
  const [, hello] = await Promise.all([lockHelloUsers(db, helloId, userId), lockHelloRow(db, helloId)]);
  assertHelloParticipant(hello, userId);

  const advancedHello = advanceHello(hello, context.clock.now());
  return advancedHello === hello ? hello : saveHelloProgress(context, db, hello, advancedHello);
}
