import type { ServiceContext } from './context';

export async function runRushSessions(_context: ServiceContext): Promise<void> {}
