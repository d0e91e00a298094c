import type { Candidate } from '@charmade/contract/candidates';
import type { ReactNode } from 'react';

import AdPlacement from '@/components/ads/ad-placement';
import CandidateTile from '@/components/discovery/candidate-tile';
import NoCandidates from '@/components/discovery/no-candidates';
import TileGrid from '@/components/discovery/tile-grid';
import ErrorState from '@/components/ui/error-state';
import { useHasGold } from '@/hooks/use-account';
import type { UnansweredList } from '@/hooks/use-unanswered-list';

// Both are even, so an ad never splits a row.
const TILES_BEFORE_FIRST_AD = 6;
const TILES_BETWEEN_ADS = 16;

/** A cell without a candidate is an ad. */
interface BrowseCell {
  id: string;
  candidate?: Candidate;
}

function createCells(candidates: Candidate[], hasAds: boolean): BrowseCell[] {
  const firstAdPosition = Math.min(TILES_BEFORE_FIRST_AD, candidates.length);
  return candidates.flatMap((candidate, index) => {
    const tile = { id: candidate.id, candidate };
    const isBeforeAd = hasAds && (index + 1) % TILES_BETWEEN_ADS === firstAdPosition;
    return isBeforeAd ? [tile, { id: `ad-${index}` }] : [tile];
  });
}

export default function BrowseTab({ candidates }: { candidates: UnansweredList<Candidate> }): ReactNode {
  const hasGold = useHasGold();
  const isEmpty = candidates.items.length === 0;

  if (isEmpty && candidates.error) return <ErrorState error={candidates.error} onRetry={candidates.refresh} />;
  if (isEmpty && !candidates.hasMore) return <NoCandidates />;
  return (
    <TileGrid
      list={candidates}
      cells={createCells(candidates.items, !hasGold)}
      isFullWidth={({ candidate }) => !candidate}
      renderCell={({ candidate }) =>
        candidate ? <CandidateTile candidate={candidate} /> : <AdPlacement placement="browse" />
      }
    />
  );
}
