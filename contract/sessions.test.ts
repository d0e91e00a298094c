import { describe, expect, it } from 'vitest';

import { emailSchema, signInCodeSchema } from './sessions';

describe('emailSchema', () => {
  it.each([
    [' Ana.Silva@Example.com ', 'ana.silva@example.com'],
    ["o'brien+dating@mail.example.co.uk\n", "o'brien+dating@mail.example.co.uk"],
    ['ana@example.xn--p1ai', 'ana@example.xn--p1ai'],
  ])('normalizes %j', (text, expectedEmail) => {
    expect(emailSchema.parse(text)).toBe(expectedEmail);
  });

  it.each(['ana', 'ana@example', 'ana silva@example.com', 'ana@example.com,sam@example.com', 'ana\0@example.com'])(
    'refuses %j',
    (text) => {
      expect(emailSchema.safeParse(text).error?.issues[0]?.message).toBe("That doesn't look like an email address.");
    },
  );
});

describe('signInCodeSchema', () => {
  it.each(['004217', '004 217', ' 004-217\n', '٠٠٤٢١٧', '００４２１７'])('reads %j as 004217', (text) => {
    expect(signInCodeSchema.parse(text)).toBe('004217');
  });

  it.each(['', '4217', '0042170'])('refuses %j', (text) => {
    expect(signInCodeSchema.safeParse(text).error?.issues[0]?.message).toBe('Enter the six digits from our email.');
  });
});
