import { readFileSync } from 'node:fs';

import { profileInputSchema } from '@charmade/contract/profiles';
import type { Options as PortraitOptions } from '@dicebear/open-peeps';
import { parse as parseCsv } from 'csv-parse/sync';
import { z } from 'zod';

export const SEED_CITY = 'Leeds, England';

const { displayName, bio, gender, interests } = profileInputSchema.shape;

function toEmail(name: string): string {
  return `${name.normalize('NFD').replace(/\W/g, '').toLowerCase()}@charmade.test`;
}

const seedMemberSchema = z
  .object({
    /** A bot plays by itself. The others are test logins, without and with Gold. */
    role: z.enum(['bot', 'free', 'gold']),
    displayName,
    gender,
    age: z.coerce.number(),
    town: z.string(),
    /** The name of an Open Peeps hairstyle. */
    head: z.custom<NonNullable<PortraitOptions['head']>[number]>(),
    interests: z
      .string()
      .transform((text) => text.split(';'))
      .pipe(interests),
    bio,
  })
  .transform((member) => ({ ...member, email: toEmail(member.displayName) }));
export type SeedMember = z.infer<typeof seedMemberSchema>;

export const SEED_MEMBERS = z
  .array(seedMemberSchema)
  .parse(parseCsv(readFileSync(`${import.meta.dirname}/members.csv`), { columns: true }));
