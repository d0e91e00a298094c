import type { RushSession } from '@charmade/contract/rush';
import { type Href, useRouter } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { AdSlot } from '@/adapters/ad-slot';
import AppIcon, { type AppIconName } from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useRushLobby } from '@/hooks/use-rush';
import { formatClosingTime, formatTimeRange, formatUpcomingDay } from '@/lib/rush-text';
import type { ColorRole } from '@/theme/colors';
import { PRESSED_OPACITY, radii, spacing } from '@/theme/tokens';

interface Promotion {
  icon: AppIconName;
  color: ColorRole;
  title: string;
  text: string;
  path: Href;
}

const GOLD_PROMOTION: Promotion = {
  icon: 'creation',
  color: 'gold',
  title: 'Charmade Gold',
  text: 'Unlimited likes, and no ads.',
  path: '/gold',
};

function createRushPromotion(session: RushSession, now: Date): Promotion {
  const text =
    session.state === 'open'
      ? `On now. ${formatClosingTime(new Date(session.endsAt), now)}.`
      : `${formatUpcomingDay(new Date(session.startsAt), now)}, ${formatTimeRange(session)}`;
  return { icon: 'lightning-bolt', color: 'secondary', title: 'Charades Rush', text, path: '/rush' };
}

/** The app's own promotions: the next Rush in Chats when one is scheduled, and Gold otherwise. */
export default function PromotionAdSlot({ placement }: ComponentProps<AdSlot>): ReactNode {
  const { colors } = useAppTheme();
  const router = useRouter();
  const { data: lobby } = useRushLobby();
  const nextSession = lobby?.sessions.find(({ state }) => state !== 'closed');
  const { icon, color, title, text, path } =
    placement === 'chats' && lobby && nextSession
      ? createRushPromotion(nextSession, new Date(lobby.serverTime))
      : GOLD_PROMOTION;

  return (
    <Pressable
      role="link"
      aria-label={`Ad: ${title}. ${text}`}
      onPress={() => router.navigate(path)}
      style={({ pressed }) => [
        styles.card,
        { backgroundColor: colors.surfaceVariant },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      <AppIcon name={icon} color={colors[color]} size={32} />
      <View style={styles.text}>
        <AppText variant="titleMedium">{title}</AppText>
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {text}
        </AppText>
      </View>
      <AppText variant="labelMedium" color="onSurfaceVariant" style={[styles.label, { borderColor: colors.outline }]}>
        Ad
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg, borderRadius: radii.tile },
  text: { flex: 1 },
  label: { paddingHorizontal: spacing.sm, borderWidth: 1, borderRadius: radii.field },
});
