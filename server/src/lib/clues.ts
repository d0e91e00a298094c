import { normalizeGuess } from './guesses';

export interface Clue {
  text: string;
  category: string;
}

export interface RatedClue extends Clue {
  difficulty: 1 | 2 | 3;
}

export interface RoundClues {
  clue: Clue;
  /** Exchanged with `clue` when the actor swaps. */
  spareClue: Clue;
}

const ROUNDS_PER_DIFFICULTY = 2;
const CLUES_PER_DIFFICULTY = 2 * ROUNDS_PER_DIFFICULTY;

/** The id comes from the text, so reordering the catalog leaves each player's history valid. */
export function getClueId(clue: Clue): string {
  return normalizeGuess(clue.text);
}

/** Draws up to `count` distinct clues at random. */
function sampleClues(clues: RatedClue[], count: number, getRandom: () => number): RatedClue[] {
  const remainingClues = [...clues];
  return Array.from({ length: count }).flatMap(() =>
    remainingClues.splice(Math.floor(getRandom() * remainingClues.length), 1),
  );
}

function getClueAt(clues: RatedClue[], index: number): Clue {
  const clue = clues[index];
  if (!clue) throw new Error(`A difficulty level needs more than ${index} clues, received ${clues.length}`);
  return { text: clue.text, category: clue.category };
}

/**
 * Picks difficulty 1 for rounds 1 and 2, and one harder level for rounds 3 and 4. Clues that neither
 * player has seen come first, at random. When those run out, `seenClueIds` are reused in their order.
 */
export function selectRoundClues(
  catalog: ReadonlyMap<string, RatedClue>,
  seenClueIds: string[],
  roundCount: number,
  getRandom: () => number,
): RoundClues[] {
  const seenIds = new Set(seenClueIds);
  const unseenClues = [...catalog].filter(([id]) => !seenIds.has(id)).map(([, clue]) => clue);
  const seenClues = seenClueIds.flatMap((id) => catalog.get(id) ?? []);

  const rounds = [1, getRandom() < 0.5 ? 2 : 3].flatMap((difficulty) => {
    const isOfDifficulty = (clue: RatedClue): boolean => clue.difficulty === difficulty;
    const clues = [
      ...sampleClues(unseenClues.filter(isOfDifficulty), CLUES_PER_DIFFICULTY, getRandom),
      ...seenClues.filter(isOfDifficulty),
    ];
    return Array.from({ length: ROUNDS_PER_DIFFICULTY }, (_value, index) => ({
      clue: getClueAt(clues, index),
      spareClue: getClueAt(clues, ROUNDS_PER_DIFFICULTY + index),
    }));
  });
  return rounds.slice(0, roundCount);
}
