import type { GameSnapshot } from '@charmade/contract/games';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import CountdownText from '@/components/game/countdown-text';
import PlayAgain from '@/components/game/play-again';
import ScaleIn from '@/components/game/scale-in';
import AppText from '@/components/ui/app-text';
import PillButton from '@/components/ui/pill-button';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { spacing } from '@/theme/tokens';

const OUTCOME_TITLES = {
  pending: 'You said yes',
  matched: "It's a match, chat\u00A0opened",
  not_matched: 'Not this time',
};

/** The foot of the Final screen once the member has chosen, or the time to choose is over. */
export default function ChoiceOutcome({ game, onExit }: { game: GameSnapshot; onExit: () => void }): ReactNode {
  const { conversationId } = game;
  const router = useRouter();
  const outcome = game.decision?.outcome ?? 'pending';
  useAnnouncement(OUTCOME_TITLES[outcome]);
  useHardwareBack(onExit);

  return (
    <>
      <ScaleIn key={outcome} style={styles.text}>
        <AppText
          role="heading"
          variant="headlineSmall"
          color={outcome === 'matched' ? 'primary' : 'onSurface'}
          isCentered
        >
          {OUTCOME_TITLES[outcome]}
        </AppText>
      </ScaleIn>
      {outcome === 'pending' && (
        <CountdownText
          text={"If it's mutual, you'll find them in Chats.\nNo need to wait here."}
          endsAt={game.phaseEndsAt}
        />
      )}
      {outcome === 'not_matched' && (
        <AppText variant="bodyMedium" color="onSurfaceVariant" isCentered style={styles.text}>
          {'Thanks for playing.\n'}
          {conversationId ? 'Your chat pauses until you both say yes.' : 'Choices stay private.'}
        </AppText>
      )}
      {outcome === 'matched' && conversationId ? (
        <>
          <PillButton label="Open chat" onPress={() => router.dismissTo(`/conversations/${conversationId}`)} />
          <PlayAgain game={game} />
        </>
      ) : (
        <PillButton label="Done" variant={outcome === 'pending' ? 'outlined' : 'primary'} onPress={onExit} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { alignSelf: 'center', marginBottom: spacing.xs } });
