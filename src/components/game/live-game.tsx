import type { GameSnapshot } from '@charmade/contract/games';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import GameHeader from '@/components/game/game-header';
import GuessFeed from '@/components/game/guess-feed';
import PartnerStatus from '@/components/game/partner-status';
import PartnerVideo from '@/components/game/partner-video';
import PhaseControls from '@/components/game/phase-controls';
import SelfTile from '@/components/game/self-tile';
import StageToggles from '@/components/game/stage-toggles';
import MediaScrim from '@/components/ui/media-scrim';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { GameConnection } from '@/hooks/use-game-heartbeat';
import { getPhaseAnnouncement } from '@/lib/game-text';
import { spacing } from '@/theme/tokens';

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
  const { phase, role, partner } = game;
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isActing = phase === 'acting' && role === 'actor';
  const shouldInviteToTalk = (phase === 'result' || phase === 'talking') && !isPartnerHidden;
  useAnnouncement(getPhaseAnnouncement(game));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={[styles.fill, { paddingTop: insets.top }]}>
        {!isPartnerHidden && <PartnerVideo displayName={partner.displayName} />}
        <MediaScrim edge="top" style={{ height: insets.top + HEADER_SCRIM_HEIGHT }} />
        <GameHeader game={game} onLeavePress={onLeavePress} onSafetyPress={onSafetyPress} />
        <View style={styles.stage}>
          <PartnerStatus
            partner={partner}
            connection={connection}
            isHidden={isPartnerHidden}
            isBelowToggles={shouldInviteToTalk}
            onShow={onShowPartner}
          />
          {!isActing && <StageToggles shouldInviteToTalk={shouldInviteToTalk} />}
          <SelfTile size={phase === 'acting' ? role : 'default'} />
          {phase === 'acting' && <GuessFeed game={game} />}
        </View>
      </View>
      <PhaseControls game={game} onLeavePress={onLeavePress} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, margin: spacing.md },
});
