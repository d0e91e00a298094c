import type { ServiceContext } from './context';

export async function deleteUnusedPhotos(_context: ServiceContext): Promise<void> {}
