import { z } from 'zod';

export const citySchema = z.object({ id: z.int(), name: z.string(), region: z.string(), country: z.string() });
export type City = z.infer<typeof citySchema>;
