import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Returns a function whose calls share runs of `processBatch`, which must return one output for each
 * input, in order. A run starts at once when idle, and otherwise `pauseMs` after the previous one ends.
 */
export function createBatchQueue<Input, Output>(
  processBatch: (inputs: Input[]) => Promise<Output[]>,
  pauseMs: number,
): (input: Input) => Promise<Output> {
  let openBatch: { inputs: Input[]; outputs: Promise<Output[]> } | null = null;
  let previousPause: Promise<unknown> = Promise.resolve();

  function scheduleBatch(): NonNullable<typeof openBatch> {
    const inputs: Input[] = [];
    const outputs = previousPause.then(() => {
      openBatch = null;
      return processBatch(inputs);
    });
    previousPause = Promise.allSettled([outputs]).then(() => sleep(pauseMs));
    return { inputs, outputs };
  }

  return async (input) => {
    const batch = (openBatch ??= scheduleBatch());
    const index = batch.inputs.push(input) - 1;
    const output = (await batch.outputs)[index];
    if (output === undefined) throw new Error(`processBatch returned no output at index ${index}`);
    // Spread over the pause, the callers' next steps do not block the event loop together.
    if (index > 0) await sleep(Math.ceil((pauseMs * index) / batch.inputs.length));
    return output;
  };
}
