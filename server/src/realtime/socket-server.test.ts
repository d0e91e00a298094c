import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser } from '../../../test/users';
import { isUserOnline } from '../repositories/presence';

const server = await setUpTestServer();

describe('a socket event', () => {
  it.each([
    ['an unknown name', 'game:cheat', {}, 'unknown_event'],
    ['an invalid payload', 'game:join', { gameId: 5 }, 'invalid_input'],
    ['a payload over 64 KB', 'game:join', { gameId: 'x'.repeat(64 * 1024) }, 'payload_too_large'],
  ])('is refused for %s', async (_description, name, payload, expectedCode) => {
    const socket = await (await createTestUser(server)).connectSocket();

    const acknowledgement = await socket.sendEvent(name, payload);

    expect(acknowledgement).toMatchObject({ ok: false, code: expectedCode });
  });

  it('names the invalid field in its refusal', async () => {
    const socket = await (await createTestUser(server)).connectSocket();

    const acknowledgement = await socket.sendEvent('game:join', {});

    expect(acknowledgement.message).toMatch(/^gameId: /);
  });
});

describe('a user who sends over 1,000 events in five seconds', () => {
  async function floodServer(user) {
    const { client } = await user.connectSocket();
    for (let index = 0; index < 2_001; index++) client.emit('game:cheat');
    await expect.poll(() => client.connected).toBe(false);
  }

  it('is disconnected, and cannot connect again', async () => {
    const flooder = await createTestUser(server);

    await floodServer(flooder);

    await expect(flooder.connectSocket()).rejects.toHaveProperty('data.code', 'rate_limited');
  });

  it("leaves another user's socket working", async () => {
    const socket = await (await createTestUser(server)).connectSocket();

    await floodServer(await createTestUser(server));

    expect(await socket.sendEvent('game:join', {})).toMatchObject({ code: 'invalid_input' });
  });
});

describe('presence', () => {
  it('ends when the socket closes', async () => {
    const user = await createTestUser(server);
    const socket = await user.connectSocket();

    socket.client.disconnect();

    await expect.poll(() => isUserOnline(server.context.pool, user.id)).toBe(false);
  });
});
