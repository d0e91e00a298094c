import { emailSchema } from '@charmade/contract/sessions';
import { z } from 'zod';

import { staffRoleSchema } from './lib/staff';
import { createPool, type Queryable } from './repositories/database';
import { runMigrations } from './repositories/migrations';
import { deleteStaff, listStaff, upsertStaff } from './repositories/staff';

const USAGE = `Usage:
  npm run staff -- add <email address> <${staffRoleSchema.options.join('|')}>
  npm run staff -- remove <email address>
  npm run staff -- list`;

const commandSchema = z.union([
  z.tuple([z.literal('add'), emailSchema, staffRoleSchema]),
  z.tuple([z.literal('remove'), emailSchema]),
  z.tuple([z.literal('list')]),
]);

/** Returns the text to print. */
async function runCommand(db: Queryable, [name, email, role]: z.infer<typeof commandSchema>): Promise<string> {
  if (name === 'add') {
    await upsertStaff(db, email, role);
    return `${email} can now sign in at /admin as a ${role}.`;
  }
  if (name === 'remove') {
    if (!(await deleteStaff(db, email))) throw new Error(`No staff account has the address ${email}.`);
    return `${email} is removed and signed out.`;
  }
  const lines = (await listStaff(db)).map((staff) => `${staff.role}\t${staff.email}`);
  return lines.join('\n') || 'There are no staff accounts.';
}

try {
  const { data: command } = commandSchema.safeParse(process.argv.slice(2));
  if (!command) throw new Error(USAGE);
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('DATABASE_URL is required (see .env.example).');

  await runMigrations(databaseUrl, { ...console, info: () => {} });
  const pool = createPool(databaseUrl, 1, console);
  console.log(await runCommand(pool, command).finally(() => pool.end()));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
