import type { ReportRequest } from '@charmade/contract/reports';

import type { ServiceContext } from './context';
import { ApiError } from '../lib/api-error';
import type { Evidence, GuessEvidence, MessageEvidence, PhotoCopy } from '../lib/evidence';
import { findConversationAccess } from '../repositories/conversations';
import type { Queryable } from '../repositories/database';
import { findModeratedUser } from '../repositories/evidence';
import { findGame, listGameGuesses } from '../repositories/games';
import { listHelloMessageRows } from '../repositories/hello-messages';
import { findHelloRow, findReplacedHelloId } from '../repositories/hellos';
import { listMessagesAround, type MessageRow } from '../repositories/messages';

const MESSAGE_RADIUS = 30;
// More than the rate limit allows in one Hello, so a flood cannot push a message out of the evidence.
const MAX_HELLO_MESSAGE_COUNT = 2_000;

/** The same for an unknown id and for something that the reporter and the target did not share. */
function throwSubjectNotFound(): never {
  throw new ApiError(404, 'not_found', "We couldn't find what you're reporting.");
}

async function findChatMessages(
  db: Queryable,
  conversationId: string,
  reporterId: string,
  { targetId, messageId }: ReportRequest,
): Promise<MessageRow[] | null> {
  const conversation = await findConversationAccess(db, reporterId, conversationId);
  if (conversation?.partnerId !== targetId) return null;
  return listMessagesAround(db, conversationId, messageId ?? null, MESSAGE_RADIUS);
}

async function findHelloMessages(
  db: Queryable,
  helloId: string,
  reporterId: string,
  targetId: string,
): Promise<MessageRow[] | null> {
  const hello = await findHelloRow(db, helloId);
  if (!hello?.userIds.every((id) => id === reporterId || id === targetId)) return null;
  return (await listHelloMessageRows(db, helloId, null, MAX_HELLO_MESSAGE_COUNT)).reverse();
}

async function findGameGuesses(
  db: Queryable,
  gameId: string,
  reporterId: string,
  targetId: string,
): Promise<GuessEvidence[] | null> {
  const game = await findGame(db, gameId);
  if (!game?.players.every(({ id }) => id === reporterId || id === targetId)) return null;
  const guesses = await listGameGuesses(db, gameId);
  return guesses.map(({ guesserId, roundNumber, text }) => ({
    isFromTarget: guesserId === targetId,
    roundNumber,
    text,
  }));
}

function toMessageEvidence(rows: MessageRow[], { targetId, messageId }: ReportRequest): MessageEvidence[] {
  return rows
    .filter(({ kind }) => kind !== 'system')
    .map(({ id, senderId, body, photoId, sentAt }) => {
      const isFromTarget = senderId === targetId;
      return { isFromTarget, isReported: id === messageId, body, photoId: isFromTarget ? photoId : null, sentAt };
    });
}

/** Reads the target's profile and all that `request` attaches. The photo ids in the result are the originals'. */
export async function collectEvidence(db: Queryable, reporterId: string, request: ReportRequest): Promise<Evidence> {
  const { targetId, conversationId, gameId, messageId } = request;
  // A Hello that became a game has no screen left from which to report it.
  const helloId = request.helloId ?? (gameId && (await findReplacedHelloId(db, gameId)));
  const { profile } = (await findModeratedUser(db, targetId)) ?? throwSubjectNotFound();
  const evidence: Evidence = { profile, chatMessages: null, helloMessages: null, guesses: null };

  if (conversationId) {
    const rows = (await findChatMessages(db, conversationId, reporterId, request)) ?? throwSubjectNotFound();
    evidence.chatMessages = toMessageEvidence(rows, request);
  }
  if (helloId) {
    const rows = (await findHelloMessages(db, helloId, reporterId, targetId)) ?? throwSubjectNotFound();
    evidence.helloMessages = toMessageEvidence(rows, request);
  }
  if (gameId) evidence.guesses = (await findGameGuesses(db, gameId, reporterId, targetId)) ?? throwSubjectNotFound();

  const messages = [...(evidence.chatMessages ?? []), ...(evidence.helloMessages ?? [])];
  if (messageId && !messages.some(({ isReported }) => isReported)) throwSubjectNotFound();
  return evidence;
}

/** Logs a failure instead of throwing it, because a report without a photo is worth more than a refused report. */
export async function copyEvidencePhotos(
  { photoStore, logger }: ServiceContext,
  photoCopies: PhotoCopy[],
): Promise<void> {
  await Promise.all(photoCopies.map(({ sourceId, copyId }) => photoStore.copyPhoto(sourceId, copyId))).catch(
    (error: unknown) => logger.error({ err: error }, 'evidence photos could not be copied'),
  );
}
