import type { RoutePlugin } from './route-plugin';

export const notificationRoutes: RoutePlugin = async () => {};
