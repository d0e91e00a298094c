import { createContext, use } from 'react';

import type { AppServices } from '@/stores/app-services';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices must be called inside AppProviders');
  return services;
}
