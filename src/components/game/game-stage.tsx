import type { GameSnapshot } from '@charmade/contract/games';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import DeviceToggle from '@/components/game/device-toggle';
import GuessFeed from '@/components/game/guess-feed';
import OverlayChip from '@/components/game/overlay-chip';
import PartnerStatus from '@/components/game/partner-status';
import SelfTile from '@/components/game/self-tile';
import { useIsDeviceEnabled } from '@/hooks/use-call';
import type { GameConnection } from '@/hooks/use-game-heartbeat';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

// Below this height, as on a small phone or above the keyboard, a centred status would touch the member's own tile.
const MIN_REGULAR_HEIGHT = 310;
const TOGGLE_OFFSET = MIN_TOUCH_SIZE + spacing.sm;

/** Everything that lies over the partner's video, between the header and the phase's controls. */
export default function GameStage({
  game,
  connection,
  isPartnerHidden,
  onShowPartner,
}: {
  game: GameSnapshot;
  connection: GameConnection;
  isPartnerHidden: boolean;
  onShowPartner: () => void;
}): ReactNode {
  const { phase, role, partner } = game;
  const isMicEnabled = useIsDeviceEnabled('mic');
  const [isCompact, setIsCompact] = useState(true);
  const isActing = phase === 'acting' && role === 'actor';
  const shouldInviteToTalk = (phase === 'result' || phase === 'talking') && !isPartnerHidden && !isMicEnabled;

  return (
    <View
      onLayout={({ nativeEvent }) => setIsCompact(nativeEvent.layout.height < MIN_REGULAR_HEIGHT)}
      style={styles.stage}
    >
      <View style={styles.row}>
        {!isActing && (
          <View style={styles.toggles}>
            <DeviceToggle device="camera" isOverVideo />
            <DeviceToggle device="mic" isOverVideo />
          </View>
        )}
        <View style={isCompact ? styles.compactCenter : styles.center}>
          {shouldInviteToTalk && (
            <View style={styles.micHint}>
              <OverlayChip text="Unmute to say hi" tone="accent" />
            </View>
          )}
          <PartnerStatus
            partner={partner}
            connection={connection}
            isHidden={isPartnerHidden}
            isCompact={isCompact}
            onShow={onShowPartner}
          />
        </View>
        <View style={[styles.end, !isActing && styles.oppositeToggles]}>
          <SelfTile size={phase === 'acting' ? role : 'default'} />
        </View>
      </View>
      {phase === 'acting' && <GuessFeed game={game} isCompact={isCompact} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, marginHorizontal: spacing.md, marginVertical: spacing.sm },
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  toggles: { gap: spacing.sm },
  center: { position: 'absolute', top: 0, bottom: 0, left: TOGGLE_OFFSET, right: TOGGLE_OFFSET },
  compactCenter: { flex: 1 },
  end: { alignItems: 'flex-end', marginStart: 'auto', pointerEvents: 'box-none' },
  // Keeps the status centred while there is no tile.
  oppositeToggles: { minWidth: MIN_TOUCH_SIZE },
  micHint: { height: MIN_TOUCH_SIZE, alignItems: 'flex-start', justifyContent: 'center', marginTop: TOGGLE_OFFSET },
});
