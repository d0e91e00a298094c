import { describe, expect, it } from 'vitest';

import { createTextSchema } from './text';

describe('createTextSchema', () => {
  const nameSchema = createTextSchema('Your name', 2, 4);

  it('trims surrounding whitespace', () => {
    expect(nameSchema.parse('  Ana \n')).toBe('Ana');
  });

  it('counts an astral character as one', () => {
    expect(nameSchema.parse('🎭🎭🎭🎭')).toBe('🎭🎭🎭🎭');
  });

  it.each([
    ['🎭', 'Your name needs at least 2 characters.'],
    ['Maria', 'Your name can be up to 4 characters.'],
    ['A\0a', "Your name has a character that we can't save."],
    ['A\uD800a', "Your name has a character that we can't save."],
  ])('rejects %j with a message that names the cause', (text, expectedMessage) => {
    expect(nameSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
  });
});
