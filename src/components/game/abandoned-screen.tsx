import type { GameSnapshot } from '@charmade/contract/games';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import EndingLayout from '@/components/game/ending-layout';
import PlayAgain from '@/components/game/play-again';
import RoundList from '@/components/game/round-list';
import AppText from '@/components/ui/app-text';
import IconBadge from '@/components/ui/icon-badge';
import PillButton from '@/components/ui/pill-button';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { spacing } from '@/theme/tokens';

const ENDINGS = {
  self_left: { icon: 'exit-run', title: 'You left the game', message: 'Your camera and mic are off.' },
  left: {
    icon: 'drama-masks',
    title: 'The game has ended',
    message: 'This one finished early. Your camera and mic are off.',
  },
  not_joined: {
    icon: 'timer-sand-complete',
    title: "The game didn't start",
    message: 'Time ran out before you had both joined.',
  },
  disconnected: {
    icon: 'wifi-off',
    title: 'The connection dropped',
    message: "It didn't come back in time, so the game has ended.",
  },
} as const;

export default function AbandonedScreen({
  game,
  hasLeft,
  onSafetyPress,
  onExit,
}: {
  game: GameSnapshot;
  /** Whether this member ended the game. The server may not know yet. */
  hasLeft: boolean;
  onSafetyPress: () => void;
  onExit: () => void;
}): ReactNode {
  const { icon, title, message } = ENDINGS[hasLeft ? 'self_left' : (game.abandonReason ?? 'left')];
  useAnnouncement(title);
  useHardwareBack(onExit);

  return (
    <EndingLayout
      onSafetyPress={onSafetyPress}
      footer={
        <>
          <PillButton label={game.origin === 'rush' ? 'Back to Rush' : 'Done'} onPress={onExit} />
          <PlayAgain game={game} />
        </>
      }
    >
      <View style={styles.summary}>
        <IconBadge icon={icon} size={80} />
        <AppText role="heading" variant="headlineSmall" isCentered>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {message}
        </AppText>
      </View>
      {game.roundResults.length > 0 && <RoundList results={game.roundResults} partnerName={game.partner.displayName} />}
    </EndingLayout>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
});
