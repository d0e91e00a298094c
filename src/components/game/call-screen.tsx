import type { GameSnapshot } from '@charmade/contract/games';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useState } from 'react';

import LiveGame from '@/components/game/live-game';
import PermissionSheet from '@/components/game/permission-sheet';
import PreCall from '@/components/game/pre-call';
import ConfirmSheet from '@/components/ui/confirm-sheet';
import { CallContext, useCallLifecycle } from '@/hooks/use-call';
import type { GameConnection } from '@/hooks/use-game-heartbeat';
import { useHardwareBack } from '@/hooks/use-hardware-back';

const LEAVE_GAME_TEXT = {
  title: 'Leave the game?',
  message: 'It will end for both of you.',
  confirmLabel: 'Leave game',
};
const END_DATE_TEXT = {
  title: 'End the date?',
  message: "The video will stop, and you'll each choose in private.",
  confirmLabel: 'End date',
};

/** Pre-call and the live phases. Unmounting it releases the camera and the microphone. */
export default function CallScreen({
  game,
  connection,
  isPartnerHidden,
  onShowPartner,
  onSafetyPress,
  onLeave,
}: {
  game: GameSnapshot;
  connection: GameConnection;
  isPartnerHidden: boolean;
  onShowPartner: () => void;
  onSafetyPress: () => void;
  onLeave: () => void;
}): ReactNode {
  const call = useCallLifecycle(game, isPartnerHidden);
  const [isLeaveSheetVisible, setIsLeaveSheetVisible] = useState(false);
  const openLeaveSheet = (): void => setIsLeaveSheetVisible(true);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useHardwareBack(openLeaveSheet);

  const sharedProps = { game, connection, onSafetyPress, onLeavePress: openLeaveSheet };
  return (
    <CallContext value={call}>
      {game.phase === 'waiting' ? (
        <PreCall {...sharedProps} />
      ) : (
        <LiveGame {...sharedProps} isPartnerHidden={isPartnerHidden} onShowPartner={onShowPartner} />
      )}
      <PermissionSheet device="camera" />
      <PermissionSheet device="mic" />
      <ConfirmSheet
        {...(game.phase === 'talking' ? END_DATE_TEXT : LEAVE_GAME_TEXT)}
        isVisible={isLeaveSheetVisible}
        icon="exit-run"
        cancelLabel="Stay"
        onConfirm={onLeave}
        onCancel={() => setIsLeaveSheetVisible(false)}
      />
    </CallContext>
  );
}
