import type { RoutePlugin } from './route-plugin';

export const helloRoutes: RoutePlugin = async () => {};
