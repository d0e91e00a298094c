import type { RoutePlugin } from './route-plugin';

export const cityRoutes: RoutePlugin = async () => {};
