import { getMaxScore, type GameSnapshot } from '@charmade/contract/games';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import ChoiceButtons from '@/components/game/choice-buttons';
import ChoiceOutcome from '@/components/game/choice-outcome';
import EndingLayout from '@/components/game/ending-layout';
import RoundList from '@/components/game/round-list';
import ScaleIn from '@/components/game/scale-in';
import AppText from '@/components/ui/app-text';
import UserAvatar from '@/components/ui/user-avatar';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useOwnThumbnailUrl } from '@/hooks/use-own-profile';
import { getScoreVerdict } from '@/lib/game-text';
import { spacing } from '@/theme/tokens';

const PHOTO_BORDER_WIDTH = 4;
// On a shorter screen, large photos would push the last round out of view.
const MIN_WINDOW_HEIGHT_FOR_LARGE_PHOTOS = 760;

export default function FinalScreen({
  game,
  onSafetyPress,
  onExit,
}: {
  game: GameSnapshot;
  onSafetyPress: () => void;
  onExit: () => void;
}): ReactNode {
  const { partner, score } = game;
  const { colors } = useAppTheme();
  const ownPhotoUrl = useOwnThumbnailUrl();
  const photoSize = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_LARGE_PHOTOS ? 48 : 88;
  const maxScore = getMaxScore(game.roundCount);
  const isChoosing = game.phase === 'deciding' && !game.decision?.ownChoice;
  useAnnouncement(`You scored ${score} of ${maxScore} points together.`);

  return (
    <EndingLayout
      onSafetyPress={onSafetyPress}
      footer={isChoosing ? <ChoiceButtons game={game} /> : <ChoiceOutcome game={game} onExit={onExit} />}
    >
      <View style={styles.photos}>
        <UserAvatar url={ownPhotoUrl} size={photoSize} />
        <UserAvatar
          url={partner.thumbnailUrl}
          size={photoSize + 2 * PHOTO_BORDER_WIDTH}
          style={[styles.partnerPhoto, { borderColor: colors.background }]}
        />
      </View>
      <ScaleIn style={styles.total}>
        <AppText variant="displayLarge" color="success" isCentered>
          {score}
          <AppText variant="headlineSmall" color="onSurfaceVariant">{` / ${maxScore}`}</AppText>
        </AppText>
        <AppText role="heading" variant="headlineSmall" isCentered>
          {getScoreVerdict(score, maxScore)}
        </AppText>
      </ScaleIn>
      <RoundList results={game.roundResults} partnerName={partner.displayName} />
    </EndingLayout>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  partnerPhoto: { marginLeft: -spacing.lg, borderWidth: PHOTO_BORDER_WIDTH },
  total: { alignSelf: 'center' },
});
