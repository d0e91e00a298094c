// The digits 0 to 9 of each keypad: Latin, Arabic, Persian, Devanagari, Bengali and full-width.
const KEYPAD_DIGITS = [
  '0123456789',
  '٠١٢٣٤٥٦٧٨٩',
  '۰۱۲۳۴۵۶۷۸۹',
  '०१२३४५६७८९',
  '০১২৩৪৫৬৭৮৯',
  '０１２３４５６７８９',
].join('');

/** Returns the digits of `text` as Latin digits, and drops every other character. */
export function extractDigits(text: string): string {
  return [...text]
    .map((character) => KEYPAD_DIGITS.indexOf(character))
    .filter((index) => index >= 0)
    .map((index) => index % 10)
    .join('');
}
