import type { RoutePlugin } from '../routes/route-plugin';

export const adminConsole: RoutePlugin = async () => {};
