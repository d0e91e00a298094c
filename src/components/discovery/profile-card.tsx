import type { Candidate } from '@charmade/contract/candidates';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import InterestTags from '@/components/discovery/interest-tags';
import NameAndAge from '@/components/discovery/name-and-age';
import OverlayText from '@/components/discovery/overlay-text';
import PhotoPager from '@/components/discovery/photo-pager';
import AppIcon from '@/components/ui/app-icon';
import MediaScrim from '@/components/ui/media-scrim';
import RoundIconButton from '@/components/ui/round-icon-button';
import { formatLocation } from '@/lib/candidate-text';
import { mediaColors, radii, spacing } from '@/theme/tokens';

// On a shorter screen, the full caption would cover most of the photo.
const MIN_REGULAR_SCREEN_HEIGHT = 640;

/** A profile as Swipe shows it. It fills its parent. */
export default function ProfileCard({
  profile,
  isDisabled = false,
  onOpenProfile,
  style,
}: {
  profile: Omit<Candidate, 'id' | 'gender'>;
  isDisabled?: boolean;
  onOpenProfile?: () => void;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { displayName, age, bio, interests, photos } = profile;
  const isCompact = useWindowDimensions().height < MIN_REGULAR_SCREEN_HEIGHT;
  return (
    <View style={[styles.card, style]}>
      <PhotoPager photos={photos} isDisabled={isDisabled} />
      <MediaScrim edge="bottom" style={[styles.details, isCompact && styles.compactDetails]}>
        <View style={styles.header}>
          <View style={[styles.text, styles.fill]}>
            <NameAndAge displayName={displayName} age={age} variant={isCompact ? 'headlineSmall' : 'headlineLarge'} />
            <View style={styles.location}>
              <AppIcon name="map-marker-outline" color={mediaColors.text} size={16} />
              <OverlayText variant="bodyMedium" style={styles.fill}>
                {formatLocation(profile)}
              </OverlayText>
            </View>
          </View>
          {onOpenProfile && (
            <RoundIconButton
              icon="information-outline"
              label={`Open ${displayName}'s profile`}
              variant="overlay"
              isDisabled={isDisabled}
              onPress={onOpenProfile}
              style={styles.profileButton}
            />
          )}
        </View>
        <View style={styles.text}>
          {bio ? <OverlayText numberOfLines={isCompact ? 1 : 2}>{bio}</OverlayText> : null}
          {interests.length > 0 && <InterestTags interests={interests} isOverlay />}
        </View>
      </MediaScrim>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: radii.card, overflow: 'hidden' },
  details: { gap: spacing.xs, padding: spacing.lg, paddingTop: 88 },
  compactDetails: { gap: 0, padding: spacing.md, paddingTop: 48 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
  text: { gap: spacing.xs, pointerEvents: 'none' },
  fill: { flex: 1 },
  location: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  profileButton: { backgroundColor: mediaColors.control },
});
