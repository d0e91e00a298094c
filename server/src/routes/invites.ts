import type { RoutePlugin } from './route-plugin';

export const inviteRoutes: RoutePlugin = async () => {};
