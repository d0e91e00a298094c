import type { RoutePlugin } from './route-plugin';

export const gameRoutes: RoutePlugin = async () => {};
