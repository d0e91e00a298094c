import path from 'node:path';

import { findFreePort, type ListeningProcess, LOOPBACK_HOST, spawnListeningProcess } from './processes';
import { TEST_SETTINGS, type TestServer } from '../server';

const MAIN_PATH = path.resolve(import.meta.dirname, '../../server/src/main.ts');

export interface ServerProcess extends ListeningProcess {
  port: number;
  url: string;
}

/** The settings with which a process shares the database, the inbox and the photos of `server`. */
export function getSharedSettings({ context: { config } }: TestServer): Record<string, string> {
  return { DATABASE_URL: config.databaseUrl, SMTP_URL: config.smtpUrl, PHOTO_DIRECTORY: config.photoDirectory };
}

/** Runs a server as its own process, on a free loopback port unless `settings` has `PORT`. */
export async function spawnServerProcess(
  settings: Record<string, string>,
  entryPath = MAIN_PATH,
): Promise<ServerProcess> {
  const port = Number(settings.PORT ?? (await findFreePort()));
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const environment = { ...TEST_SETTINGS, HOST: LOOPBACK_HOST, PORT: String(port), PUBLIC_URL: url, ...settings };
  const serverProcess = await spawnListeningProcess(
    process.execPath,
    ['--import', 'tsx', entryPath],
    port,
    environment,
  );
  return { ...serverProcess, port, url };
}
