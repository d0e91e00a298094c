import type { GameSnapshot } from '@charmade/contract/games';
import type { ReactNode } from 'react';

import ChoiceCountdown from '@/components/game/choice-countdown';
import DelayedButton from '@/components/game/delayed-button';
import PillButton from '@/components/ui/pill-button';
import { useGameCommand } from '@/hooks/use-game';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { showToast } from '@/stores/toasts';

const GAME_LABELS = { yes: 'Keep talking', no: 'Leave' };
const RUSH_LABELS = { yes: 'Interested', no: 'Not interested' };

export default function ChoiceButtons({ game }: { game: GameSnapshot }): ReactNode {
  const { mutate: submitChoice, isPending, variables } = useGameCommand('game:submit-choice');
  const pendingChoice = isPending ? variables.choice : null;
  const labels = game.origin === 'rush' ? RUSH_LABELS : GAME_LABELS;
  // A missing choice counts as no, so a stray press must not close the screen.
  useHardwareBack(() => showToast(`Choose ${labels.yes} or ${labels.no} first.`));

  return (
    <>
      <ChoiceCountdown
        text={"If you both say yes, you'll carry on in chat.\nYour choice is private."}
        endsAt={game.phaseEndsAt}
      />
      <PillButton
        label={labels.yes}
        isLoading={pendingChoice === 'yes'}
        isDisabled={pendingChoice === 'no'}
        onPress={() => submitChoice({ gameId: game.gameId, choice: 'yes' })}
      />
      <DelayedButton
        label={labels.no}
        variant="outlined"
        isLoading={pendingChoice === 'no'}
        isDisabled={pendingChoice === 'yes'}
        onPress={() => submitChoice({ gameId: game.gameId, choice: 'no' })}
      />
    </>
  );
}
