import type { RoutePlugin } from './route-plugin';

export const profileRoutes: RoutePlugin = async () => {};
