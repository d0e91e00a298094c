import type { HelloSnapshot } from '@charmade/contract/hellos';

import type { ServiceContext } from './context';
import { toUserSummary } from './user-summaries';
import { getHelloVersion } from '../lib/hellos';
import { getOtherIndex, type PairIndex } from '../lib/pairs';
import { toDecision } from '../lib/private-choices';
import type { Transaction } from '../repositories/database';
import type { HelloRow } from '../repositories/hellos';

/** Builds all that one viewer may know of the Hello. */
export function toHelloSnapshot(context: ServiceContext, hello: HelloRow, viewerIndex: PairIndex): HelloSnapshot {
  const { state, hasEndedEarly } = hello;
  const partnerRow = hello.users[getOtherIndex(viewerIndex)];
  const isPartnerShown = hello.canSeePartner[viewerIndex] && !hasEndedEarly;
  const hasDecision = state !== 'active' && !hasEndedEarly;
  return {
    helloId: hello.id,
    version: getHelloVersion(hello, viewerIndex),
    state,
    stateEndsAt: hello.stateEndsAt?.toISOString() ?? null,
    serverTime: context.clock.now().toISOString(),
    partnerId: partnerRow.id,
    partner: isPartnerShown ? toUserSummary(context, hello.userIds[viewerIndex], partnerRow) : null,
    decision: hasDecision ? toDecision(hello.choices, viewerIndex, state !== 'deciding') : null,
    conversationId: hello.conversationId,
    gameId: hello.gameId,
  };
}

export function announceHello(
  context: ServiceContext,
  db: Transaction,
  hello: HelloRow,
  viewerIndexes: PairIndex[],
): void {
  db.afterCommit(() => {
    for (const index of viewerIndexes) {
      context.emitter.emitToUser(hello.userIds[index], 'hello:state', toHelloSnapshot(context, hello, index));
    }
  });
}
