import type { RoutePlugin } from './route-plugin';

export const ageGateRoutes: RoutePlugin = async () => {};
