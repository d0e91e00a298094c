import { z } from 'zod';

import { idSchema } from './primitives';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;

export const photoSizeSchema = z.enum(['full', 'thumbnail']);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

/** The limit of a stored photo's longer side. */
export const PHOTO_SIDE_PIXELS: Record<PhotoSize, number> = { full: 1600, thumbnail: 640 };

export const photoSchema = z.object({ id: idSchema, url: z.string(), thumbnailUrl: z.string() });
export type Photo = z.infer<typeof photoSchema>;
