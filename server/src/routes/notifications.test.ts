import { expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/server-suite';
import { createTestUser } from '../../../test/users';

const server = await setUpTestServer();

it('turns every notification category on for a new user', async () => {
  const user = await createTestUser(server);

  const reply = await user.sendRequest('GET', '/me/notification-settings');

  expect(reply.body).toEqual({ matches: true, messages: true, invites: true, rush: true });
});

it('returns the notification settings that were saved last', async () => {
  const user = await createTestUser(server);
  const expectedSettings = { matches: true, messages: false, invites: true, rush: false };
  await user.sendRequest('PUT', '/me/notification-settings', { ...expectedSettings, matches: false });
  await user.sendRequest('PUT', '/me/notification-settings', expectedSettings);

  const reply = await user.sendRequest('GET', '/me/notification-settings');

  expect(reply.body).toEqual(expectedSettings);
});
