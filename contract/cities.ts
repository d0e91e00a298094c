import { z } from 'zod';

import { createPageSchema } from './pages';
import { createTextSchema } from './text';

export const MAX_CITY_QUERY_LENGTH = 100;

export const citySchema = z.object({ id: z.int(), name: z.string(), region: z.string(), country: z.string() });
export type City = z.infer<typeof citySchema>;

export const cityQuerySchema = z.object({ query: createTextSchema('A city search', 0, MAX_CITY_QUERY_LENGTH) });

export const cityPageSchema = createPageSchema(citySchema);
