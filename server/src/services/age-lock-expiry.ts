import type { ServiceContext } from './context';

export async function eraseExpiredAgeLocks(_context: ServiceContext): Promise<void> {}
