import { z } from 'zod';

/** Lowercased, so that an id from a client compares equal to the same id from PostgreSQL. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const userIdParamsSchema = z.object({ userId: idSchema });

export const timestampSchema = z.iso.datetime();

/** The reply of a request or event that returns no data. */
export const emptyReplySchema = z.object({});
