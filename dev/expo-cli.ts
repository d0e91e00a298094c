import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '..');

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const MAX_METRO_WORKER_COUNT = 4;

// The CLI then needs no internet or account, and neither downloads tools nor probes the local network.
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Starts the Expo CLI in `projectDirectory`, which is relative to the repository's root. */
export function spawnExpo(projectDirectory: string, args: string[], options: SpawnOptions = {}): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    cwd: path.join(REPOSITORY_ROOT, projectDirectory),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.env },
  });
}

/** Runs the Expo CLI to its end, and throws when it fails. */
export async function runExpo(projectDirectory: string, args: string[], options?: SpawnOptions): Promise<void> {
  const [exitCode] = await once(spawnExpo(projectDirectory, args, options), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}`);
}

/** Runs `expo export` for a server at `apiUrl`. Metro's default worker count would leave one of two cores idle. */
export function exportBundles(projectDirectory: string, args: string[], apiUrl: string): Promise<void> {
  const workerCount = Math.min(availableParallelism(), MAX_METRO_WORKER_COUNT);
  return runExpo(projectDirectory, ['export', '--max-workers', String(workerCount), ...args], {
    env: { EXPO_PUBLIC_API_URL: apiUrl },
  });
}

/** Returns the path of the JavaScript that `expo export` wrote for `platform` in `projectDirectory`. */
export async function findBundlePath(projectDirectory: string, platform: string): Promise<string> {
  const directory = path.join(REPOSITORY_ROOT, projectDirectory, 'dist/_expo/static/js', platform);
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.js'));
  if (fileNames.length !== 1) throw new Error(`Expected one bundle in ${directory}, found ${fileNames.length}`);
  return path.join(directory, ...fileNames);
}
