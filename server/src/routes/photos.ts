import type { RoutePlugin } from './route-plugin';

export const photoRoutes: RoutePlugin = async () => {};
