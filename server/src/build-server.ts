import { getCompiledSchema } from '@charmade/contract/compiled-schemas';
import { MAX_PAYLOAD_BYTES } from '@charmade/contract/transport';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Server as SocketServer } from 'socket.io';
import { LruMap } from 'toad-cache';
import type { z } from 'zod';

import { createSocketEmitter } from './adapters/emitter';
import { adminConsole } from './admin/console';
import { cleanupJobs } from './jobs/cleanup';
import { deadlineJobs } from './jobs/deadlines';
import { type Job, startJobs } from './jobs/scheduler';
import { logSerializers } from './lib/log-serializers';
import { validateInput } from './lib/validation';
import { createSocketServer, serveSockets } from './realtime/socket-server';
import { createPool } from './repositories/database';
import { apiRoutes } from './routes/api';
import { registerAppVersionCheck } from './routes/app-version';
import { sendErrorReply, sendNotFoundReply } from './routes/error-handler';
import { registerAccessGuard } from './routes/guard';
import { healthRoutes } from './routes/health';
import type { ServerDependencies, ServiceContext } from './services/context';

const REQUEST_TIMEOUT_MS = 120_000;
const MAX_CACHED_GAMES = 5_000;

export interface Server {
  app: FastifyInstance;
  io: SocketServer;
  context: ServiceContext;
}

interface ServerOptions {
  /** The jobs that run while the server listens. Defaults to all of them. */
  jobs?: Job[];
  /** Receives each log line. Defaults to standard output. */
  logStream?: { write(line: string): void };
}

/** Builds the server without touching the network. `app.listen` starts it, and `app.close` stops all of it. */
export function buildServer(dependencies: ServerDependencies, options: ServerOptions = {}): Server {
  const { config } = dependencies;
  const { jobs = [...deadlineJobs, ...cleanupJobs], logStream } = options;

  const app = Fastify({
    logger: { level: config.logLevel, serializers: logSerializers, stream: logStream },
    trustProxy: config.trustedProxies,
    bodyLimit: MAX_PAYLOAD_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendErrorReply,
  });
  const pool = createPool(config.databaseUrl, config.databasePoolSize, app.log);
  const io = createSocketServer(app.server);
  const context: ServiceContext = {
    ...dependencies,
    pool,
    emitter: createSocketEmitter(io),
    gameCache: new LruMap(MAX_CACHED_GAMES),
    logger: app.log,
  };

  app.setValidatorCompiler<z.ZodType>(
    ({ schema }) =>
      (input) =>
        validateInput(schema, input),
  );
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(getCompiledSchema(schema).parse(reply)),
  );
  app.setErrorHandler(sendErrorReply);
  app.setNotFoundHandler(sendNotFoundReply);
  registerAppVersionCheck(app, config.minAppVersion);
  registerAccessGuard(app, context);

  app.register(healthRoutes, { context });
  app.register(apiRoutes, { context, prefix: '/v1' });
  app.register(adminConsole, { context, prefix: '/admin' });

  const stopFunctions: (() => Promise<void>)[] = [];
  app.addHook('onReady', async () => {
    stopFunctions.push(serveSockets(io, context), startJobs(context, jobs));
  });
  app.addHook('preClose', async () => {
    await Promise.all(stopFunctions.map((stop) => stop()));
  });
  app.addHook('onClose', async () => {
    await io.sockets.adapter.close();
    await pool.end();
  });

  return { app, io, context };
}
