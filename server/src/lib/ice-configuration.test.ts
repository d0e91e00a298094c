import { expect, it } from 'vitest';

import { createIceConfiguration } from './ice-configuration';

const now = new Date('2026-06-15T12:00:00Z');

it('signs relay-only TURN credentials that expire after 15 minutes', () => {
  const urls = ['turn:turn.example.com:3478'];

  expect(createIceConfiguration({ urls, secret: 'turn-secret' }, 'user-1', now)).toEqual({
    iceTransportPolicy: 'relay',
    iceServers: [{ urls, username: '1781525700:user-1', credential: 'BD7lhkdKQJ961nDJBNOdePGJLxw=' }],
  });
});

it('connects directly without a TURN server', () => {
  expect(createIceConfiguration(null, 'user-1', now)).toEqual({ iceTransportPolicy: 'all', iceServers: [] });
});
