import { APP_VERSION_HEADER } from '@charmade/contract/transport';
import type { FastifyInstance } from 'fastify';
import semver from 'semver';

import { ApiError } from '../lib/api-error';

/** Refuses an app that states a version below `minAppVersion`. A client that states none passes. */
export function registerAppVersionCheck(app: FastifyInstance, minAppVersion: string): void {
  app.addHook('preParsing', async (request) => {
    const appVersion = semver.valid(String(request.headers[APP_VERSION_HEADER] ?? minAppVersion));
    if (appVersion && semver.lt(appVersion, minAppVersion)) {
      throw new ApiError(426, 'update_required', 'Update Charmade to keep playing.');
    }
  });
}
