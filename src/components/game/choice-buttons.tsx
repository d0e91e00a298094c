import type { GameSnapshot } from '@charmade/contract/games';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import CountdownText from '@/components/game/countdown-text';
import DelayedButton from '@/components/ui/delayed-button';
import { useGameCommand } from '@/hooks/use-game';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { showToast } from '@/stores/toasts';

const GAME_LABELS = { yes: 'Keep talking', no: 'Leave' };
const RUSH_LABELS = { yes: 'Interested', no: 'Not interested' };

export default function ChoiceButtons({ game }: { game: GameSnapshot }): ReactNode {
  const { mutate: submitChoice, isPending, variables } = useGameCommand('game:submit-choice');
  const pendingChoice = isPending ? variables.choice : null;
  const labels = game.origin === 'rush' ? RUSH_LABELS : GAME_LABELS;
  // A missing choice counts as no, so neither the screen lock nor a stray press may hide the buttons.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useHardwareBack(() => showToast(`Choose ${labels.yes} or ${labels.no} first.`));

  return (
    <>
      <CountdownText
        text={"If you both say yes, you'll carry on in chat.\nYour choice is private."}
        endsAt={game.phaseEndsAt}
      />
      <DelayedButton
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
