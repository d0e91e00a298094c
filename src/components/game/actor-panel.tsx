import type { GameSnapshot } from '@charmade/contract/games';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import BottomPanel from '@/components/game/bottom-panel';
import ClueText from '@/components/game/clue-text';
import DeviceToggle from '@/components/game/device-toggle';
import AppText from '@/components/ui/app-text';
import DelayedButton from '@/components/ui/delayed-button';
import PillButton from '@/components/ui/pill-button';
import { useCall, useIsDeviceEnabled } from '@/hooks/use-call';
import { useGameCommand } from '@/hooks/use-game';
import { spacing } from '@/theme/tokens';

/** The actor's clue, in `ready` and in `acting`. */
export default function ActorPanel({ game }: { game: GameSnapshot }): ReactNode {
  const { toggleDevice } = useCall();
  const isCameraEnabled = useIsDeviceEnabled('camera');
  const swapCommand = useGameCommand('game:swap-clue');
  const startCommand = useGameCommand('game:start-round');
  const giveUpCommand = useGameCommand('game:give-up');
  const round = { gameId: game.gameId, roundNumber: game.roundNumber };

  const readyActions = (
    <View style={styles.actions}>
      {/* It stays after the swap, so that a double tap does not land on Start. */}
      <PillButton
        label="Swap clue"
        variant="outlined"
        isDisabled={!game.canSwapClue || swapCommand.isPending}
        onPress={() => swapCommand.mutate(round)}
        style={styles.fill}
      />
      <PillButton
        label="Start"
        isLoading={startCommand.isPending}
        onPress={() => startCommand.mutate(round)}
        style={styles.fill}
      />
    </View>
  );

  const actingActions = (
    <View style={styles.actions}>
      <DeviceToggle device="camera" />
      <DeviceToggle device="mic" />
      <View style={styles.fill} />
      <DelayedButton
        label="Give up"
        variant="text"
        isLoading={giveUpCommand.isPending}
        onPress={() => giveUpCommand.mutate(round)}
      />
    </View>
  );

  return (
    <BottomPanel actions={game.phase === 'ready' ? readyActions : actingActions}>
      <AppText variant="bodyMedium" color="onSurfaceVariant" isCentered>
        Your clue · {game.clueCategory}
      </AppText>
      <ClueText text={game.clueText ?? ''} variant="displayLarge" />
      {!isCameraEnabled && (
        <PillButton
          label="Turn on your camera to act"
          icon="video-outline"
          variant="text"
          onPress={() => toggleDevice('camera')}
        />
      )}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
