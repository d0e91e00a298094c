import type { ServiceContext } from './context';

export async function applyHelloDeadlines(_context: ServiceContext): Promise<void> {}
