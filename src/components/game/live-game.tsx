import type { GameSnapshot } from '@charmade/contract/games';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import GameHeader from '@/components/game/game-header';
import GameStage from '@/components/game/game-stage';
import PartnerVideo from '@/components/game/partner-video';
import PhaseControls from '@/components/game/phase-controls';
import MediaScrim from '@/components/ui/media-scrim';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { GameConnection } from '@/hooks/use-game-heartbeat';
import { getPhaseAnnouncement } from '@/lib/game-text';

const HEADER_SCRIM_HEIGHT = 136;

/** The partner's video with the game over it, above the controls of the current phase. */
export default function LiveGame({
  game,
  connection,
  isPartnerHidden,
  onShowPartner,
  onLeavePress,
  onSafetyPress,
}: {
  game: GameSnapshot;
  connection: GameConnection;
  isPartnerHidden: boolean;
  onShowPartner: () => void;
  onLeavePress: () => void;
  onSafetyPress: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(getPhaseAnnouncement(game));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={[styles.fill, { paddingTop: insets.top }]}>
        {!isPartnerHidden && <PartnerVideo displayName={game.partner.displayName} />}
        <MediaScrim edge="top" style={{ height: insets.top + HEADER_SCRIM_HEIGHT }} />
        <GameHeader game={game} onLeavePress={onLeavePress} onSafetyPress={onSafetyPress} />
        <GameStage
          game={game}
          connection={connection}
          isPartnerHidden={isPartnerHidden}
          onShowPartner={onShowPartner}
        />
      </View>
      <PhaseControls game={game} onLeavePress={onLeavePress} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
