import type { ServiceContext } from './context';

export async function importCities(_context: ServiceContext): Promise<void> {}
