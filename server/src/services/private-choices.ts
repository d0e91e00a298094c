import type { MatchSource } from '@charmade/contract/matches';

import type { ServiceContext } from './context';
import { setConversationConsent } from './conversations';
import { createMatch } from './matches';
import type { Pair } from '../lib/pairs';
import { type Choices, isMutualYes } from '../lib/private-choices';
import type { Transaction } from '../repositories/database';

interface ResolvedChoices {
  userIds: Pair<string>;
  /** In the order of `userIds`. */
  choices: Choices;
  /** Null for strangers. */
  conversationId: string | null;
  source: MatchSource;
}

/**
 * Matches strangers who both said yes, and opens or pauses a matched pair's conversation. Call it once,
 * on the second yes or at the deadline, with both users locked. Returns the pair's conversation id, if any.
 */
export async function applyChoiceOutcome(
  context: ServiceContext,
  db: Transaction,
  { userIds, choices, conversationId, source }: ResolvedChoices,
): Promise<string | null> {
  if (conversationId) {
    const consentingUserIds = userIds.filter((_userId, index) => choices[index] === 'yes');
    await setConversationConsent(context, db, conversationId, consentingUserIds);
    return conversationId;
  }
  if (!isMutualYes(choices)) return null;
  const match = await createMatch(context, db, userIds, source);
  return match.conversationId;
}
