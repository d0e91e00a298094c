import { expect, it } from 'vitest';

import { selectNewerSnapshot } from './snapshots';

it.each([
  [2, 3],
  [3, 2],
])('keeps version 3 when version %i arrives before version %i', (firstVersion, secondVersion) => {
  expect(selectNewerSnapshot({ version: firstVersion }, { version: secondVersion })).toEqual({ version: 3 });
});
