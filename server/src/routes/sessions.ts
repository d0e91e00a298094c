import type { RoutePlugin } from './route-plugin';

export const sessionRoutes: RoutePlugin = async () => {};
