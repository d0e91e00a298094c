import type { LikeKind } from '@charmade/contract/likes';
import type { Spark } from '@charmade/contract/sparks';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import NameAndAge from '@/components/discovery/name-and-age';
import OverlayText from '@/components/discovery/overlay-text';
import PhotoTile from '@/components/discovery/photo-tile';
import RoundIconButton from '@/components/ui/round-icon-button';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { formatNameAndAge } from '@/lib/candidate-text';
import { mediaColors, MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';

export default function SparkTile({
  spark,
  onAnswer,
}: {
  spark: Spark;
  onAnswer: (kind: LikeKind) => void;
}): ReactNode {
  const { age, sender } = spark;
  const router = useRouter();
  const isNarrow = useIsNarrowScreen();
  const title = formatNameAndAge({ displayName: sender?.displayName ?? 'Someone', age });

  return (
    <View>
      <PhotoTile
        photoUrl={spark.thumbnailUrl}
        label={sender ? `${title}. Open profile` : `${title}. See who with Gold`}
        onPress={() => router.navigate(sender ? `/profiles/${sender.id}` : '/gold')}
      >
        <View style={sender && isNarrow ? styles.captionAboveButton : styles.caption}>
          {sender ? (
            <NameAndAge displayName={sender.displayName} age={age} variant="titleMedium" />
          ) : (
            <View style={styles.hiddenNameLine}>
              <View style={styles.hiddenName} />
              <OverlayText variant="titleMedium">{age}</OverlayText>
            </View>
          )}
        </View>
      </PhotoTile>
      <View style={styles.passBackground} />
      <RoundIconButton
        icon="close"
        label={`Pass on ${title}`}
        variant="overlay"
        onPress={() => onAnswer('pass')}
        style={styles.passButton}
      />
      <RoundIconButton
        icon="heart"
        label={`Like ${title}`}
        variant="primary"
        onPress={() => onAnswer('like')}
        style={styles.likeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { marginEnd: MIN_TOUCH_SIZE, marginBottom: spacing.sm },
  captionAboveButton: { marginBottom: MIN_TOUCH_SIZE - spacing.xs },
  hiddenNameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingStart: spacing.xs },
  hiddenName: {
    flex: 1,
    maxWidth: 48,
    height: 4,
    borderRadius: radii.pill,
    opacity: 0.8,
    backgroundColor: mediaColors.secondaryText,
    boxShadow: `0 0 6px 5px ${mediaColors.secondaryText}`,
  },
  // Smaller than the button's touch target, so it hides less of the photo.
  passBackground: {
    position: 'absolute',
    top: spacing.sm,
    end: spacing.sm,
    width: MIN_TOUCH_SIZE - 2 * spacing.sm,
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: mediaColors.scrim,
  },
  passButton: { position: 'absolute', top: 0, end: 0, backgroundColor: 'transparent' },
  likeButton: { position: 'absolute', bottom: spacing.sm, end: spacing.sm },
});
