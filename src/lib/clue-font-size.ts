// The title font's average character width, as a fraction of its size.
const CHARACTER_WIDTH_RATIO = 0.6;
// Below this, a clue wraps instead of shrinking, so it stays readable at arm's length.
const MIN_SINGLE_LINE_FONT_SIZE = 34;

/** Returns the size at which `clueText` fits `width`, on one line where it can, and never breaking a word. */
export function calculateClueFontSize(clueText: string, width: number, maxFontSize: number): number {
  const calculateFittingSize = (characterCount: number): number => width / (characterCount * CHARACTER_WIDTH_RATIO);
  const longestWordLength = Math.max(...clueText.split(' ').map((word) => word.length));
  const lineFontSize = Math.max(calculateFittingSize(clueText.length), MIN_SINGLE_LINE_FONT_SIZE);
  return Math.floor(Math.min(maxFontSize, lineFontSize, calculateFittingSize(longestWordLength)));
}
