import { z } from 'zod';

export const CHOICE_SECONDS = 30;

export const choiceSchema = z.enum(['yes', 'no']);
export type Choice = z.infer<typeof choiceSchema>;

/** One viewer's side of a private choice. It never holds the other person's choice. */
export const decisionSchema = z.object({
  ownChoice: choiceSchema.nullable(),
  outcome: z.enum(['pending', 'matched', 'not_matched']),
});
export type Decision = z.infer<typeof decisionSchema>;
