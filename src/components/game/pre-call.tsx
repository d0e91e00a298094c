import { ACTING_SECONDS, GAME_ROUND_COUNT, type GameSnapshot } from '@charmade/contract/games';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import CountdownText from '@/components/game/countdown-text';
import PreviewCard from '@/components/game/preview-card';
import SafetyButton from '@/components/safety/safety-button';
import AppIcon, { type AppIconName } from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import PillButton from '@/components/ui/pill-button';
import RoundIconButton from '@/components/ui/round-icon-button';
import SafeScreen from '@/components/ui/safe-screen';
import ScreenFooter from '@/components/ui/screen-footer';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useCall } from '@/hooks/use-call';
import { useGameCommand } from '@/hooks/use-game';
import type { GameConnection } from '@/hooks/use-game-heartbeat';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';
import { isLongName } from '@/lib/long-names';
import { radii, spacing } from '@/theme/tokens';

function listRules(roundCount: number): { icon: AppIconName; text: string }[] {
  const rounds = roundCount === GAME_ROUND_COUNT ? 'Four rounds' : 'Two rounds';
  return [
    { icon: 'drama-masks', text: 'Take turns acting out a clue. No talking!' },
    { icon: 'timer-outline', text: `${rounds}, ${ACTING_SECONDS} seconds each.` },
    { icon: 'star-four-points-outline', text: 'Guess fast and you both score more.' },
  ];
}

function getJoinStatus({ hasPartnerJoined, partner }: GameSnapshot, connection: GameConnection): string {
  if (connection === 'self_reconnecting') return 'Reconnecting…';
  if (isLongName(partner.displayName)) return hasPartnerJoined ? "They've joined" : "They're getting ready";
  return `${partner.displayName} ${hasPartnerJoined ? 'has joined' : 'is getting ready'}`;
}

function getFirstActorCaption({ role, partner }: GameSnapshot): string {
  if (role === 'actor') return 'You act first';
  return isLongName(partner.displayName) ? 'They act first' : `${partner.displayName} acts first`;
}

export default function PreCall({
  game,
  connection,
  onLeavePress,
  onSafetyPress,
}: {
  game: GameSnapshot;
  connection: GameConnection;
  onLeavePress: () => void;
  onSafetyPress: () => void;
}): ReactNode {
  const { gameId, partner, hasJoined } = game;
  const { colors } = useAppTheme();
  const isNarrow = useIsNarrowScreen();
  const { endPreview } = useCall();
  const joinCommand = useGameCommand('game:join');
  const status = getJoinStatus(game, connection);
  const statusColor = game.hasPartnerJoined && connection === 'connected' ? 'success' : 'onSurfaceVariant';
  useAnnouncement(status);

  function joinGame(): void {
    joinCommand.mutate({ gameId });
    // The camera reopens while the server answers.
    endPreview();
  }

  return (
    <SafeScreen>
      <View style={styles.header}>
        <RoundIconButton icon="close" label="Leave" variant="tonal" onPress={onLeavePress} />
        <View style={styles.fill}>
          <AppText
            role="heading"
            variant={isNarrow ? 'titleMedium' : 'titleLarge'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            Charades with {partner.displayName}
          </AppText>
          <View style={styles.status}>
            <View style={[styles.statusDot, { backgroundColor: colors[statusColor] }]} />
            <AppText
              variant="bodyMedium"
              color={statusColor}

              maxFontSizeMultiplier={1.3}
              style={styles.fill}
            >
              {status}
            </AppText>
          </View>
        </View>
        <SafetyButton variant="tonal" onPress={onSafetyPress} />
      </View>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <PreviewCard caption={getFirstActorCaption(game)} />
        {listRules(game.roundCount).map(({ icon, text }) => (
          <View key={icon} style={styles.rule}>
            <AppIcon name={icon} color={colors.secondary} />
            <AppText variant={isNarrow ? 'bodyMedium' : 'bodyLarge'} style={styles.fill}>
              {text}
            </AppText>
          </View>
        ))}
      </ScrollView>
      <ScreenFooter>
        {game.origin === 'rush' && <CountdownText text="Starts when you both join." endsAt={game.phaseEndsAt} />}
        <PillButton
          label={hasJoined ? `Waiting for ${partner.displayName}…` : 'Join'}
          variant={hasJoined ? 'outlined' : 'primary'}
          isLoading={hasJoined || joinCommand.isPending}
          onPress={joinGame}
        />
      </ScreenFooter>
    </SafeScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusDot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  rule: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
