import type { RoutePlugin } from './route-plugin';

export const blockRoutes: RoutePlugin = async () => {};
