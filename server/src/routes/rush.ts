import type { RoutePlugin } from './route-plugin';

export const rushRoutes: RoutePlugin = async () => {};
