import type { ServiceContext } from './context';

export async function expireInvites(_context: ServiceContext): Promise<void> {}
