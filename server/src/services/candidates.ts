import type { Candidate, DiscoverySuggestions, UserProfile } from '@charmade/contract/candidates';
import type { Page } from '@charmade/contract/pages';
import { MAX_DISTANCE_KM } from '@charmade/contract/preferences';
import { z } from 'zod';

import type { ServiceContext } from './context';
import { ApiError } from '../lib/api-error';
import { createPage, decodeCursor } from '../lib/cursors';
import { toPhoto } from '../lib/photo-urls';
import {
  findUserProfileRow,
  hasPassedCandidates,
  listCandidateRows,
  type ProfileRow,
} from '../repositories/candidates';

export const CANDIDATE_PAGE_SIZE = 20;

const SUGGESTED_DISTANCES_KM = [10, 25, 50, 100, 150, 200, 250, MAX_DISTANCE_KM];

const sortKeySchema = z.object({ cityId: z.int32(), sequenceNumber: z.int32() });

/** One error for an unknown, a hidden and an inactive user, so that a block cannot be told from a deletion. */
export function createProfileNotFoundError(): ApiError {
  return new ApiError(404, 'profile_not_found', "This profile isn't available any more.");
}

function toCandidate<Row extends ProfileRow<Candidate>>(
  context: ServiceContext,
  viewerId: string,
  row: Row,
): Row & Candidate {
  const now = context.clock.now();
  return {
    ...row,
    distanceKm: Math.round(row.distanceKm),
    photos: row.photoIds.map((photoId) => toPhoto(context.config, viewerId, photoId, now)),
  };
}

export async function listCandidates(
  context: ServiceContext,
  viewerId: string,
  cursor: string | undefined,
): Promise<Page<Candidate>> {
  const rows = await listCandidateRows(context.pool, viewerId, context.clock.now(), {
    limit: CANDIDATE_PAGE_SIZE + 1,
    after: decodeCursor(sortKeySchema, cursor),
  });
  const page = createPage(rows, CANDIDATE_PAGE_SIZE, ({ cityId, sequenceNumber }) => ({ cityId, sequenceNumber }));
  return { ...page, items: page.items.map((row) => toCandidate(context, viewerId, row)) };
}

export async function getDiscoverySuggestions(
  context: ServiceContext,
  viewerId: string,
): Promise<DiscoverySuggestions> {
  const now = context.clock.now();
  const [[nearestCandidate], hasPassed] = await Promise.all([
    listCandidateRows(context.pool, viewerId, now, { limit: 1, maxKm: MAX_DISTANCE_KM }),
    hasPassedCandidates(context.pool, viewerId, now),
  ]);
  const nearestKm = nearestCandidate?.distanceKm ?? Infinity;
  return {
    suggestedKm: SUGGESTED_DISTANCES_KM.find((distanceKm) => distanceKm >= nearestKm) ?? null,
    hasPassedCandidates: hasPassed,
  };
}

export async function getUserProfile(context: ServiceContext, viewerId: string, userId: string): Promise<UserProfile> {
  const row = await findUserProfileRow(context.pool, viewerId, userId, context.clock.now());
  if (!row) throw createProfileNotFoundError();
  return toCandidate(context, viewerId, row);
}
