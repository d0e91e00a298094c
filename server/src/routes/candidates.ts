import type { RoutePlugin } from './route-plugin';

export const candidateRoutes: RoutePlugin = async () => {};
