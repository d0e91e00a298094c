import type { RoutePlugin } from './route-plugin';

export const conversationRoutes: RoutePlugin = async () => {};
