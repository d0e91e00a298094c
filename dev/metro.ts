import { spawnExpo } from './expo-cli';
import { waitUntil } from '../test/wait';

const START_TIMEOUT_MS = 180_000;

/** Serves an entry point for as long as this process runs, and resolves once Metro answers. */
export async function startMetro({
  projectDirectory,
  port,
  apiUrl,
  onExit,
}: {
  projectDirectory: string;
  port: number;
  /** Metro is advertised on the same host. */
  apiUrl: string;
  onExit: (exitCode: number | null) => void;
}): Promise<void> {
  const metro = spawnExpo(projectDirectory, ['start', '--port', String(port), '--scheme', 'charmade'], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: new URL(apiUrl).hostname },
  });
  metro.on('exit', onExit);
  process.on('exit', () => metro.kill());

  const isRunning = (): Promise<boolean> =>
    fetch(`http://127.0.0.1:${port}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  await waitUntil(`Metro on port ${port}`, isRunning, START_TIMEOUT_MS);
}
