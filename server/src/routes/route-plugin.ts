import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { ServiceContext } from '../services/context';

export type RoutePlugin = FastifyPluginAsyncZod<{ context: ServiceContext }>;
