import { expect, it } from 'vitest';

import { redirectPhotoUrls } from './photo-origin';
import { FakeTransport } from '../test/fakes/fake-transport';

const API_URL = 'http://laptop.test:3000';
const LOCAL_URL = 'http://localhost:3000/v1/photos/full/token';

it("points a reply's photo URLs at the API's address", async () => {
  const { http } = redirectPhotoUrls(
    new FakeTransport().setReply('GET /me', { photos: [{ url: LOCAL_URL }] }),
    API_URL,
  );

  const response = await http.get('/me');

  expect(response.data).toEqual({ photos: [{ url: 'http://laptop.test:3000/v1/photos/full/token' }] });
});

it("points an event's photo URLs at the API's address", () => {
  const transport = new FakeTransport();
  const payloads: unknown[] = [];
  redirectPhotoUrls(transport, API_URL).socket.on('match:created', (payload) => payloads.push(payload));

  transport.socket.emit('match:created', { partner: { thumbnailUrl: LOCAL_URL } });

  expect(payloads).toEqual([{ partner: { thumbnailUrl: 'http://laptop.test:3000/v1/photos/full/token' } }]);
});
