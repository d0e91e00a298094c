import type { RoutePlugin } from './route-plugin';

export const preferenceRoutes: RoutePlugin = async () => {};
