import { describe, expect, it } from 'vitest';

import { parseConfig } from './config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://charmade@localhost/charmade',
  PUBLIC_URL: 'https://api.example.com',
  TOKEN_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Charmade <hello@example.com>',
  PHOTO_DIRECTORY: 'photos',
  TURN_URLS: 'turn:turn.example.com:3478',
  TURN_SECRET: 'secret',
};

describe('parseConfig', () => {
  it.each(Object.keys(REQUIRED_SETTINGS))('names %s when it is empty', (name) => {
    expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: '' })).toThrow(`${name} is required`);
  });

  it.each([
    ['TOKEN_SECRET', 'x'.repeat(31), 'TOKEN_SECRET must have 32 characters or more'],
    ['PUBLIC_URL', 'http://api.example.com', 'PUBLIC_URL must use https'],
    ['PUBLIC_URL', 'api.example.com', 'PUBLIC_URL must be a URL'],
    ['TURN_URLS', 'stun:turn.example.com', 'TURN_URLS must list turn: or turns: URLs'],
    ['PORT', 'eighty', 'PORT must be a port number'],
    ['MIN_APP_VERSION', 'latest', 'MIN_APP_VERSION must be a version'],
  ])('rejects %s=%s', (name, value, expectedMessage) => {
    expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(expectedMessage);
  });

  it('accepts plain HTTP on a loopback address', () => {
    const config = parseConfig({ ...REQUIRED_SETTINGS, PUBLIC_URL: 'http://127.0.0.1:3000/' });

    expect(config.publicUrl).toBe('http://127.0.0.1:3000');
  });

  it('splits a list on commas and spaces', () => {
    const config = parseConfig({ ...REQUIRED_SETTINGS, TURN_URLS: 'turn:a.example.com, turns:b.example.com,' });

    expect(config.turn?.urls).toEqual(['turn:a.example.com', 'turns:b.example.com']);
  });

  it('defaults SUPPORT_EMAIL to the address in MAIL_FROM', () => {
    expect(parseConfig(REQUIRED_SETTINGS).supportEmail).toBe('hello@example.com');
  });
});
