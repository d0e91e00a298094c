import type { GameSnapshot, RoundResult } from '@charmade/contract/games';

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function getPhaseTitle({ phase, role }: GameSnapshot): string {
  if (phase === 'talking') return 'Time to talk';
  if (phase === 'result') return 'Round over';
  return role === 'actor' ? "You're acting" : "You're guessing";
}

export function formatProgress({ phase, roundNumber, roundCount, score }: GameSnapshot): string {
  return phase === 'talking' ? `${score} points together` : `Round ${roundNumber} of ${roundCount} · ${score} points`;
}

export function formatClueHint({ clueCategory, clueWordCount }: GameSnapshot): string {
  return `${clueCategory} · ${formatCount(clueWordCount ?? 0, 'word')}`;
}

export function formatOutcome({ outcome, remainingSeconds }: RoundResult): string {
  if (outcome === 'correct') return `Correct, with ${formatCount(remainingSeconds, 'second')} left`;
  return outcome === 'timed_out' ? "Time's up" : 'Skipped this one';
}

export function formatSecondsLeft(remainingSeconds: number): string {
  return `${formatCount(remainingSeconds, 'second')} left.`;
}

export function getAdvanceLabel({ roundNumber, roundCount, origin, role }: GameSnapshot): string {
  if (roundNumber < roundCount) return role === 'actor' ? 'Next: your turn to guess' : 'Next: your turn to act';
  return origin === 'rush' ? 'Next: time to talk' : 'Next: your final score';
}

export function getScoreVerdict(score: number, maxScore: number): string {
  if (score >= maxScore * 0.8) return "You're mind readers";
  if (score >= maxScore * 0.5) return 'You make a good team';
  return score > 0 ? "You're just warming up" : 'Full marks for effort';
}

/** What a screen reader says when a live phase starts. */
export function getPhaseAnnouncement(game: GameSnapshot): string {
  const { phase, role, roundNumber, roundCount, clueText, partner } = game;
  const result = game.roundResults.at(-1);
  if (phase === 'result' && result) {
    return `${formatOutcome(result)}. The clue was ${result.clueText}. ${result.points} points.`;
  }
  if (phase === 'ready') {
    const turn = role === 'actor' ? `You act. Your clue is ${clueText}` : `${partner.displayName} acts`;
    return `Round ${roundNumber} of ${roundCount}. ${turn}.`;
  }
  if (phase === 'acting') return role === 'actor' ? 'Start acting.' : `Start guessing. ${formatClueHint(game)}.`;
  return getPhaseTitle(game);
}
