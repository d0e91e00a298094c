import type { ServiceContext } from './context';

export async function deleteOldEvidence(_context: ServiceContext): Promise<void> {}
