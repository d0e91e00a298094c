import type { RoutePlugin } from './route-plugin';

export const likeRoutes: RoutePlugin = async () => {};
