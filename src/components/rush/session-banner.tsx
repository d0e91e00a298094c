import type { RushSession } from '@charmade/contract/rush';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppIcon from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import { formatClosingTime, formatDateLength, formatTimeRange, formatUpcomingDay } from '@/lib/rush-text';
import { lightColors } from '@/theme/colors';
import { mediaColors, radii, spacing } from '@/theme/tokens';

// The same in both themes, since white text needs the darker shades.
const GRADIENT_COLORS = [lightColors.primary, lightColors.secondary] as const;

function getBannerText(session: RushSession | undefined, now: Date): { badge: string; title: string; detail: string } {
  if (!session) {
    return {
      badge: 'Coming soon',
      title: 'No sessions yet',
      detail: 'The next one shows up here as soon as it has a time.',
    };
  }
  const dateLength = formatDateLength(session.dateSeconds);
  if (session.state === 'open') {
    return {
      badge: 'Open now',
      title: "It's Rush hour",
      detail: `${formatClosingTime(new Date(session.endsAt), now)} · ${dateLength}`,
    };
  }
  return {
    badge: 'Next session',
    title: formatUpcomingDay(new Date(session.startsAt), now),
    detail: `${formatTimeRange(session)} · ${dateLength}`,
  };
}

/** Shows the open session, or else the next one. */
export default function SessionBanner({ session, now }: { session: RushSession | undefined; now: Date }): ReactNode {
  const { badge, title, detail } = getBannerText(session, now);
  return (
    <LinearGradient colors={GRADIENT_COLORS} start={[0, 0]} end={[1, 1]} style={styles.banner}>
      <View style={styles.topRow}>
        <View style={styles.badge}>
          <AppIcon
            name={session?.state === 'open' ? 'lightning-bolt' : 'clock-outline'}
            color={mediaColors.accent}
            size={16}
          />
          <AppText variant="labelLarge" maxFontSizeMultiplier={1.3} style={styles.badgeText}>
            {badge}
          </AppText>
        </View>
        <View aria-hidden style={styles.portraits}>
          <Image
            source={require('@/assets/welcome-guesser.png')}
            alt=""
            style={[styles.portrait, styles.backPortrait]}
          />
          <Image
            source={require('@/assets/welcome-actor.png')}
            alt=""
            style={[styles.portrait, styles.frontPortrait]}
          />
        </View>
      </View>
      <AppText role="heading" variant="headlineLarge" style={styles.text}>
        {title}
      </AppText>
      <AppText style={styles.text}>{detail}</AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.xs, padding: spacing.lg + spacing.xs, borderRadius: radii.card },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between', gap: spacing.sm },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.sm,
    paddingEnd: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: mediaColors.text,
  },
  badgeText: { flexShrink: 1, color: mediaColors.accent },
  portraits: { width: '46%', maxWidth: 160, aspectRatio: 1.3, marginBottom: spacing.xs },
  portrait: {
    position: 'absolute',
    width: '54%',
    height: '88%',
    borderWidth: 2,
    borderColor: mediaColors.text,
    borderRadius: radii.field,
  },
  backPortrait: { transform: [{ rotate: '-8deg' }] },
  frontPortrait: { right: 0, bottom: 0, transform: [{ rotate: '7deg' }] },
  text: { color: mediaColors.text },
});
