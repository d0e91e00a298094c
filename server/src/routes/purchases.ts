import type { RoutePlugin } from './route-plugin';

export const purchaseRoutes: RoutePlugin = async () => {};
