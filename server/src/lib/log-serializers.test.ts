import { expect, it } from 'vitest';

import { logSerializers } from './log-serializers';

it.each([
  ['550 <ana.silva@example.com>: no such user', '550 <[redacted]>: no such user'],
  ['date/time field value out of range: "1996-02-31"', 'date/time field value out of range: "[redacted]"'],
])('redacts the error %j, and drops its other fields', (message, expectedMessage) => {
  const error = Object.assign(new Error(message), { code: 'FAILED', detail: message });

  expect(logSerializers.err(error)).toEqual({
    type: 'Error',
    code: 'FAILED',
    message: expectedMessage,
    stack: expect.stringContaining(`Error: ${expectedMessage}`),
  });
});
