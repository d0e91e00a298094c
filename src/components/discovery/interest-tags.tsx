import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useSharedInterests } from '@/hooks/use-shared-interests';
import { mediaColors, radii, spacing } from '@/theme/tokens';

const MAX_OVERLAY_TAG_COUNT = 3;
const TAG_HEIGHT = 32;

const OVERLAY_COLORS = {
  shared: { fill: mediaColors.accent, text: mediaColors.text },
  other: { fill: mediaColors.control, text: mediaColors.text },
};

/** Lists interests, with those that the member shares first and highlighted. */
export default function InterestTags({
  interests,
  isOverlay = false,
}: {
  interests: string[];
  /** Shows only one row, in colours for use over a photo. */
  isOverlay?: boolean;
}): ReactNode {
  const { colors } = useAppTheme();
  const sharedInterests = useSharedInterests(interests);
  const sortedInterests = [...new Set([...sharedInterests, ...interests])];
  const themeColors = {
    shared: { fill: colors.primary, text: colors.onPrimary },
    other: { fill: colors.surfaceVariant, text: colors.onSurface },
  };
  const tagColors = isOverlay ? OVERLAY_COLORS : themeColors;

  return (
    <View style={[styles.tags, isOverlay && styles.singleRow]}>
      {sortedInterests.slice(0, isOverlay ? MAX_OVERLAY_TAG_COUNT : undefined).map((interest) => {
        const isShared = sharedInterests.includes(interest);
        const { fill, text } = isShared ? tagColors.shared : tagColors.other;
        return (
          <View key={interest} style={[styles.tag, { backgroundColor: fill }]}>
            <AppText
              variant="titleSmall"
              accessibilityHint={isShared ? 'You have this in common' : undefined}
              maxFontSizeMultiplier={isOverlay ? 1.3 : 2}
              style={{ color: text }}
            >
              {interest}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  singleRow: { height: TAG_HEIGHT, marginTop: spacing.xs, overflow: 'hidden' },
  tag: { minHeight: TAG_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.md, borderRadius: radii.pill },
});
