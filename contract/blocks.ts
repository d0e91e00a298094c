import { z } from 'zod';

import { createPageSchema } from './pages';
import { idSchema, timestampSchema } from './primitives';

/** Holds no photo, because a block ends access to photos in both directions. */
const blockSchema = z.object({
  userId: idSchema,
  /** The name at the time of the block. */
  displayName: z.string(),
  blockedAt: timestampSchema,
});
export type Block = z.infer<typeof blockSchema>;

export const blockPageSchema = createPageSchema(blockSchema);
