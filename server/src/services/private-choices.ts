import type { MatchSource } from '@charmade/contract/matches';

import type { ServiceContext } from './context';
import { setConversationConsent } from './conversations';
import { createMatch } from './matches';
import type { PairScope } from '../lib/pair-scope';
import type { Pair } from '../lib/pairs';
import { type Choices, isMutualYes } from '../lib/private-choices';
import type { Transaction } from '../repositories/database';
import { deletePairLikes } from '../repositories/likes';
import { findPairMatch } from '../repositories/matches';
import { listDecidingStrangers } from '../repositories/private-choices';

interface ResolvedChoices {
  userIds: Pair<string>;
  /** In the order of `userIds`. */
  choices: Choices;
  /** Null for strangers. */
  conversationId: string | null;
  source: MatchSource;
}

/** Withdraws both likes whatever each user chose, since a Spark that only a no removed would reveal that no. */
async function withdrawLikes(context: ServiceContext, db: Transaction, userIds: Pair<string>): Promise<void> {
  for (const recipientId of await deletePairLikes(db, userIds)) {
    db.afterCommit(() => context.emitter.emitToUser(recipientId, 'sparks:changed', {}));
  }
}

/** Withdraws the likes of the strangers in `scope` whose private choice is about to be abandoned. */
export async function withdrawUndecidedLikes(
  context: ServiceContext,
  db: Transaction,
  scope: PairScope,
): Promise<void> {
  for (const userIds of await listDecidingStrangers(db, scope)) await withdrawLikes(context, db, userIds);
}

/**
 * Matches strangers who both said yes or else withdraws their likes, and opens or pauses a matched pair's conversation.
 * Call it once, on the second yes or at the deadline, with both users locked. Returns the pair's conversation id, if any.
 */
export async function applyChoiceOutcome(
  context: ServiceContext,
  db: Transaction,
  { userIds, choices, conversationId, source }: ResolvedChoices,
): Promise<string | null> {
  if (!conversationId && isMutualYes(choices)) return (await createMatch(context, db, userIds, source)).conversationId;

  // Strangers can match by their likes before the choice opens.
  const pairConversationId = conversationId ?? (await findPairMatch(db, userIds))?.conversationId ?? null;
  const consentingUserIds = userIds.filter((_userId, index) => choices[index] === 'yes');
  if (pairConversationId) await setConversationConsent(context, db, pairConversationId, consentingUserIds);
  else await withdrawLikes(context, db, userIds);
  return pairConversationId;
}
