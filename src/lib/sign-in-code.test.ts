import { expect, it } from 'vitest';

import { applyCodeInput } from '@/lib/sign-in-code';

it.each([
  ['a typed digit', '00', '004', '004'],
  ['a deleted digit', '004', '00', '00'],
  ['a seventh digit', '004217', '0042179', '004217'],
  ['a code pasted with a space', '', '004 217', '004217'],
  ['a code pasted after typed digits', '91', '91004217', '004217'],
  ['a pasted sentence', '', 'Your code is 004217, for 10 minutes', '004217'],
])('applies %s', (_description, currentCode, text, expectedCode) => {
  expect(applyCodeInput(currentCode, text)).toBe(expectedCode);
});
