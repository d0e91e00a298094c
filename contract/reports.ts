import { z } from 'zod';

import { idSchema } from './primitives';
import { createTextSchema } from './text';

export const MAX_REPORT_TEXT_LENGTH = 500;

export const reportReasonSchema = z.enum(['harassment', 'nudity', 'underage', 'scam', 'other'], 'Choose a reason.');
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** Moderators read the same words that the reporter chose. */
export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Harassment',
  nudity: 'Nudity',
  underage: 'Under 18',
  scam: 'Scam or spam',
  other: 'Something else',
};

export const reportFormSchema = z.object({
  reason: reportReasonSchema,
  text: createTextSchema('Your note', 0, MAX_REPORT_TEXT_LENGTH).optional(),
});
export type ReportForm = z.infer<typeof reportFormSchema>;

/** What a report attaches besides the profile. The reporter and the target must both have taken part in it. */
const reportSubjectSchema = z
  .object({ conversationId: idSchema, messageId: idSchema, gameId: idSchema, helloId: idSchema })
  .partial();
export type ReportSubject = z.infer<typeof reportSubjectSchema>;

export const reportRequestSchema = z.object({
  /** Chosen by the client, so that a repeated request stores one report. */
  id: idSchema.optional(),
  targetId: idSchema,
  ...reportFormSchema.shape,
  ...reportSubjectSchema.shape,
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
