import type { RoutePlugin } from './route-plugin';

export const sparkRoutes: RoutePlugin = async () => {};
