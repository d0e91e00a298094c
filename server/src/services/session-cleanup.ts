import type { ServiceContext } from './context';

export async function deleteExpiredCredentials(_context: ServiceContext): Promise<void> {}
