import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import ProfilePhoto from '@/components/discovery/profile-photo';
import AppIcon from '@/components/ui/app-icon';
import { useAppTheme } from '@/hooks/use-app-theme';
import { radii, spacing } from '@/theme/tokens';

const TILT_DEGREES = 8;
const HEART_SIZE = 60;
const ENTRY_SPRING = { duration: 600, dampingRatio: 0.55 };

/** The two members' photos, which fan out from behind a heart. */
export default function MatchPhotos({
  ownPhotoUrl,
  partnerPhotoUrl,
}: {
  ownPhotoUrl: string | undefined;
  partnerPhotoUrl: string | null;
}): ReactNode {
  const { colors } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const progress = useSharedValue(0);
  const ownStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-TILT_DEGREES * progress.get()}deg` }] }));
  const partnerStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${TILT_DEGREES * progress.get()}deg` }] }));
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));
  const borderStyle = { borderWidth: spacing.xs, borderColor: colors.background };
  const photoStyle = [styles.photo, borderStyle, { width: Math.min(width * 0.42, height * 0.19) }];

  useEffect(() => progress.set(withSpring(1, ENTRY_SPRING)), [progress]);

  return (
    <View style={styles.group}>
      <View style={styles.photos}>
        <Animated.View style={[photoStyle, ownStyle]}>
          <ProfilePhoto url={ownPhotoUrl} />
        </Animated.View>
        <Animated.View style={[photoStyle, partnerStyle]}>
          <ProfilePhoto url={partnerPhotoUrl} />
        </Animated.View>
      </View>
      <Animated.View style={[styles.heart, borderStyle, { backgroundColor: colors.primary }, heartStyle]}>
        <AppIcon name="heart" color={colors.onPrimary} size={28} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: 'center' },
  photos: { flexDirection: 'row' },
  photo: { aspectRatio: 3 / 4, marginHorizontal: -spacing.sm, borderRadius: radii.card, overflow: 'hidden' },
  heart: {
    width: HEART_SIZE,
    height: HEART_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -HEART_SIZE * 0.65,
    borderRadius: radii.pill,
  },
});
