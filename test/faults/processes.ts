import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';

import { waitUntil } from '../wait';

export const LOOPBACK_HOST = '127.0.0.1';
const START_TIMEOUT_MS = 90_000;

export interface ListeningProcess {
  /** Everything written to stdout and stderr so far. */
  getOutput(): string;
  isRunning(): boolean;
  /** Sends `signal`, and resolves with the exit code, or with null when the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Starts `command`, and resolves once it accepts TCP connections on the loopback `port`. */
export async function spawnListeningProcess(
  command: string,
  args: string[],
  port: number,
  environment: Record<string, string> = {},
): Promise<ListeningProcess> {
  const child = spawn(command, args, { env: { ...process.env, ...environment } });
  await once(child, 'spawn');
  const exit = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  const isRunning = (): boolean => child.exitCode === null && child.signalCode === null;

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal);
    await exit;
    return child.exitCode;
  }

  try {
    await waitUntil(`port ${port}`, () => !isRunning() || isPortOpen(port), START_TIMEOUT_MS);
    if (!isRunning()) throw new Error(`Exited with code ${child.exitCode}`);
  } catch (cause) {
    await stop('SIGKILL');
    throw new Error(`${command} did not start:\n${output}`, { cause });
  }
  return { getOutput: () => output, isRunning, stop };
}
