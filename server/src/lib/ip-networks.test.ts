import { expect, it } from 'vitest';

import { getIpNetwork } from './ip-networks';

it.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
  ['2001:0DB8:1:2::1', '2001:db8:1:2::'],
  ['2001:db8:1:3::1', '2001:db8:1:3::'],
  ['fe80::1%eth0', 'fe80::'],
  ['unknown', 'unknown'],
])('counts %s as %s', (ipAddress, expectedNetwork) => {
  expect(getIpNetwork(ipAddress)).toBe(expectedNetwork);
});
