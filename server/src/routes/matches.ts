import type { RoutePlugin } from './route-plugin';

export const matchRoutes: RoutePlugin = async () => {};
