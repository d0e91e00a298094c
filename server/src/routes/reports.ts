import type { RoutePlugin } from './route-plugin';

export const reportRoutes: RoutePlugin = async () => {};
