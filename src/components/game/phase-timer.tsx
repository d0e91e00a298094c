import { ACTING_SECONDS, type GamePhase, READY_SECONDS, RESULT_SECONDS } from '@charmade/contract/games';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactNode, useEffect, useState } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import CountdownRing from '@/components/ui/countdown-ring';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useRemainingSeconds } from '@/hooks/use-remaining-seconds';
import { formatSecondsLeft } from '@/lib/game-text';

const WARNING_SECONDS = 5;
const PULSE_SCALE = 1.2;
const PULSE_RISE_MS = 100;

const PHASE_SECONDS: Partial<Record<GamePhase, number>> = {
  ready: READY_SECONDS,
  acting: ACTING_SECONDS,
  result: RESULT_SECONDS,
};

/** Holds the countdown's state, so a tick renders nothing else. It pulses through a round's last seconds. */
export default function PhaseTimer({ phase, endsAt }: { phase: GamePhase; endsAt: string | null }): ReactNode {
  const remainingSeconds = useRemainingSeconds(endsAt);
  // A Rush date's talk has no fixed length.
  const [totalSeconds] = useState(PHASE_SECONDS[phase] ?? Math.max(remainingSeconds, 1));
  const isRunningOut = phase === 'acting' && remainingSeconds <= WARNING_SECONDS;
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useAnnouncement(isRunningOut ? formatSecondsLeft(WARNING_SECONDS) : null);
  useEffect(() => {
    if (!isRunningOut || remainingSeconds === 0) return;
    void impactAsync(ImpactFeedbackStyle.Light);
    scale.set(withSequence(withTiming(PULSE_SCALE, { duration: PULSE_RISE_MS }), withSpring(1)));
  }, [isRunningOut, remainingSeconds, scale]);

  return (
    <Animated.View style={pulseStyle}>
      <CountdownRing
        remainingSeconds={remainingSeconds}
        totalSeconds={totalSeconds}
        color={isRunningOut ? 'gold' : 'primary'}
      />
    </Animated.View>
  );
}
