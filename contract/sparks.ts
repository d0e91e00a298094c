import { z } from 'zod';

import { createPageSchema } from './pages';
import { idSchema } from './primitives';

const sparkSchema = z.object({
  /** The id of the like, not of its sender. */
  id: idSchema,
  age: z.int(),
  thumbnailUrl: z.string().nullable(),
  /** Null unless the viewer has Gold. */
  sender: z.object({ id: idSchema, displayName: z.string() }).nullable(),
});
export type Spark = z.infer<typeof sparkSchema>;

export const sparkPageSchema = createPageSchema(sparkSchema).extend({ totalCount: z.int() });
export type SparkPage = z.infer<typeof sparkPageSchema>;
