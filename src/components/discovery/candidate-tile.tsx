import type { Candidate } from '@charmade/contract/candidates';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import NameAndAge from '@/components/discovery/name-and-age';
import OverlayText from '@/components/discovery/overlay-text';
import PhotoTile from '@/components/discovery/photo-tile';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { useSharedInterests } from '@/hooks/use-shared-interests';
import { formatNameAndAge, formatTileCaption } from '@/lib/candidate-text';
import { mediaColors } from '@/theme/tokens';

export default function CandidateTile({ candidate }: { candidate: Candidate }): ReactNode {
  const router = useRouter();
  const isCompact = useIsNarrowScreen();
  const sharedInterests = useSharedInterests(candidate.interests);
  const caption = formatTileCaption(candidate.distanceKm, sharedInterests.length);
  return (
    <PhotoTile
      photoUrl={candidate.photos[0]?.thumbnailUrl}
      label={`${formatNameAndAge(candidate)}. ${caption}`}
      onPress={() => router.navigate(`/profiles/${candidate.id}`)}
    >
      <NameAndAge displayName={candidate.displayName} age={candidate.age} variant="titleMedium" />
      <OverlayText
        variant={isCompact ? 'bodySmall' : 'bodyMedium'}
        numberOfLines={2}
        style={{ color: mediaColors.secondaryText }}
      >
        {caption}
      </OverlayText>
    </PhotoTile>
  );
}
