import { expect, it } from 'vitest';

import { createBatchQueue } from './batch-queue';

it('answers each of the calls that share a batch with its own output', async () => {
  const describeInput = createBatchQueue(
    async (inputs: string[]) => inputs.map((input) => `${input} of ${inputs.length}`),
    0,
  );

  expect(await Promise.all([describeInput('a'), describeInput('b')])).toEqual(['a of 2', 'b of 2']);
});

it('goes on after a batch has failed', async () => {
  const parseJson = createBatchQueue(async (inputs: string[]) => inputs.map((input) => JSON.parse(input)), 0);

  await expect(parseJson('{')).rejects.toThrow(SyntaxError);

  expect(await parseJson('1')).toBe(1);
});
