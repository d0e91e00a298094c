import type { Candidate } from '@charmade/contract/candidates';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import InterestTags from '@/components/discovery/interest-tags';
import PhotoPager from '@/components/discovery/photo-pager';
import AppIcon, { type AppIconName } from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useSharedInterests } from '@/hooks/use-shared-interests';
import { formatLocation, formatNameAndAge } from '@/lib/candidate-text';
import { isLongName } from '@/lib/long-names';
import { GENDER_LABELS } from '@/lib/profile-text';
import { radii, spacing } from '@/theme/tokens';

// Leaves room for the name under the photo on the shortest screens.
const PHOTO_HEIGHT_RATIO = 0.48;

/** The scrolling body of a full profile. `children` comes before the bio. */
export default function ProfileDetails({ profile, children }: { profile: Candidate; children: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  const sharedInterestCount = useSharedInterests(profile.interests).length;

  function renderFact(icon: AppIconName, text: string): ReactNode {
    return (
      <View style={styles.fact}>
        <AppIcon name={icon} color={colors.onSurfaceVariant} size={18} />
        <AppText color="onSurfaceVariant" style={styles.factText}>
          {text}
        </AppText>
      </View>
    );
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={[styles.photos, { height: height * PHOTO_HEIGHT_RATIO }]}>
        <PhotoPager photos={profile.photos} />
      </View>
      <View style={styles.section}>
        <AppText role="heading" variant={isLongName(profile.displayName) ? 'headlineSmall' : 'headlineLarge'}>
          {formatNameAndAge(profile)}
        </AppText>
        {renderFact('map-marker-outline', formatLocation(profile))}
        {renderFact('account-outline', GENDER_LABELS[profile.gender])}
      </View>
      {children}
      {profile.bio ? <AppText style={styles.section}>{profile.bio}</AppText> : null}
      {profile.interests.length > 0 && (
        <View style={[styles.section, styles.interests]}>
          <AppText role="heading" variant="titleMedium">
            {sharedInterestCount === 0 ? 'Interests' : `Interests · ${sharedInterestCount} in common`}
          </AppText>
          <InterestTags interests={profile.interests} />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  photos: { borderRadius: radii.card, overflow: 'hidden' },
  section: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  interests: { gap: spacing.sm },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  factText: { flex: 1 },
});
