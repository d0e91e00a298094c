import { setTimeout as sleep } from 'node:timers/promises';

import type { ServiceContext } from '../services/context';
import { resolveApiError } from '../services/errors';

/** Every server process runs every job, so `run` must be safe beside a concurrent run. */
export interface Job {
  intervalMs: number;
  run(context: ServiceContext): Promise<void>;
}

async function repeatJob(context: ServiceContext, job: Job, signal: AbortSignal): Promise<void> {
  const logger = context.logger.child({ job: job.run.name });
  while (!signal.aborted) {
    await job.run(context).catch((error: unknown) => resolveApiError(logger, error));
    // The timer rejects only on abort, which ends the loop.
    await sleep(job.intervalMs, undefined, { signal }).catch(() => {});
  }
}

/** Repeats each job in its own loop. Returns the function that stops them and waits for the current runs. */
export function startJobs(context: ServiceContext, jobs: Job[]): () => Promise<void> {
  const loops = jobs.map((job) => {
    const controller = new AbortController();
    return { controller, completion: repeatJob(context, job, controller.signal) };
  });
  return async () => {
    for (const { controller } of loops) controller.abort();
    await Promise.all(loops.map(({ completion }) => completion));
  };
}
