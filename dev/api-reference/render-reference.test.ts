import { readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { REFERENCE_PATH, renderApiReference } from './render-reference';

it('matches the committed API reference', async () => {
  const expectedReference = await renderApiReference();

  expect(await readFile(REFERENCE_PATH, 'utf8'), 'run `npm run docs:api`').toBe(expectedReference);
});
