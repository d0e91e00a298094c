import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort, LOOPBACK_HOST, spawnListeningProcess } from './processes';

const CONFIG_PATH = path.resolve(import.meta.dirname, '../../deploy/turnserver.conf');

/** Runs the shipped configuration on the loopback interface, without TLS. */
export async function spawnCoturn(secret: string): Promise<{ port: number; stop(): Promise<void> }> {
  const port = await findFreePort();
  const stateDirectory = await mkdtemp(path.join(tmpdir(), 'charmade-coturn-'));
  const overrides = [
    `--static-auth-secret=${secret}`,
    `--listening-port=${port}`,
    `--listening-ip=${LOOPBACK_HOST}`,
    `--relay-ip=${LOOPBACK_HOST}`,
    `--allowed-peer-ip=${LOOPBACK_HOST}`,
    '--allow-loopback-peers',
    '--no-tls',
    `--pidfile=${path.join(stateDirectory, 'turnserver.pid')}`,
    `--userdb=${path.join(stateDirectory, 'turndb')}`,
  ];
  const coturn = await spawnListeningProcess('turnserver', ['-c', CONFIG_PATH, ...overrides], port);
  return {
    port,
    async stop() {
      await coturn.stop('SIGKILL');
      await rm(stateDirectory, { recursive: true });
    },
  };
}
