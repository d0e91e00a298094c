import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createConnectedGame } from '../../../test/games';
import { setUpTestServer } from '../../../test/server-suite';

const server = await setUpTestServer();

function readStoredState() {
  return server.queryRows(
    `SELECT revision, last_heartbeat_at, (SELECT count(*) FROM messages) AS message_count
     FROM games JOIN active_participants ON game_id = games.id
     ORDER BY user_id`,
  );
}

describe('an event whose own statement reads the account status', () => {
  it.each(['game:heartbeat', 'game:guess', 'game:leave', 'message:send'])(
    'refuses a valid %s from a suspended account, and changes nothing',
    async (name) => {
      const { game, sam, conversationId } = await createConnectedGame(server);
      await game.playUntil('acting');
      server.clock.advanceSeconds(1);
      await server.queryRows("UPDATE users SET status = 'suspended' WHERE id = $1", [sam.id]);
      const stateBefore = await readStoredState();
      const guess = { gameId: game.id, roundNumber: 1, text: 'Jaws' };
      const message = { id: randomUUID(), conversationId, kind: 'text', body: 'Hi' };

      const acknowledgement = await sam.socket.sendEvent(name, { ...guess, ...message });

      expect(acknowledgement).toMatchObject({ ok: false, code: 'account_blocked', status: 'suspended' });
      expect(await readStoredState()).toEqual(stateBefore);
    },
  );
});
