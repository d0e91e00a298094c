import type { ServiceContext } from './context';

export async function applyGameDeadlines(_context: ServiceContext): Promise<void> {}
