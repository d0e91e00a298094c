import { z } from 'zod';

export const sessionTokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type SessionTokens = z.infer<typeof sessionTokensSchema>;
