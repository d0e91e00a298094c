import { cityPageSchema, cityQuerySchema } from '@charmade/contract/cities';

import type { RoutePlugin } from './route-plugin';
import { searchCities } from '../services/cities';

export const cityRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/cities',
    {
      schema: {
        summary: 'Finds cities by the start of their name, optionally followed by a region or a country.',
        querystring: cityQuerySchema,
        response: { 200: cityPageSchema },
      },
    },
    (request) => searchCities(context, request.query.query),
  );
};
