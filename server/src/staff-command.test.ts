import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import { listStaff, upsertStaff } from './repositories/staff';
import { setUpTestServer } from '../../test/server-suite';

const COMMAND_PATH = fileURLToPath(new URL('staff-command.ts', import.meta.url));

const server = await setUpTestServer();

async function runStaffCommand(...commandArguments: string[]): Promise<string> {
  const env = { ...process.env, DATABASE_URL: server.context.config.databaseUrl };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', COMMAND_PATH, ...commandArguments],
    { env },
  );
  return stdout;
}

it('lists an account that it has added', async () => {
  await runStaffCommand('add', 'Ana@Example.com', 'moderator');

  expect(await runStaffCommand('list')).toBe('moderator\tana@example.com\n');
});

it('removes an account', async () => {
  await upsertStaff(server.context.pool, 'ana@example.com', 'scheduler');

  await runStaffCommand('remove', 'ana@example.com');

  expect(await listStaff(server.context.pool)).toEqual([]);
});

it('prints its usage for an unknown role', async () => {
  await expect(runStaffCommand('add', 'ana@example.com', 'owner')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('add <email address> <moderator|scheduler>'),
  });
});
