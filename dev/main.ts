import { networkInterfaces } from 'node:os';

import { startMetro } from './metro';
import { resolveFreePort } from './ports';
import { SEED_CITY, SEED_MEMBERS } from './seed/members';
import { STAFF_LOGINS } from './seed/seed-database';
import { startDevServer } from './server';

interface Ports {
  api: number;
  browser: number;
  phone: number;
}

/** The address at which a phone reaches this machine. `LAN_HOST` overrides it where there are several. */
function findLanHost(): string {
  const interfaces = Object.values(networkInterfaces()).flatMap((addresses) => addresses ?? []);
  const lanInterface = interfaces.find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.LAN_HOST || lanInterface?.address || 'localhost';
}

function formatSummary(ports: Ports, lanHost: string): string {
  const logins = [...SEED_MEMBERS.filter(({ role }) => role !== 'bot'), ...STAFF_LOGINS];
  return `
Charmade is running. Ctrl-C stops it.

  Browser preview    http://localhost:${ports.browser}  (each tab is its own member)
  Expo Go            exp://${lanHost}:${ports.phone}  (placeholder video)
  Development build  http://${lanHost}:${ports.phone}  (real video)
  Admin console      http://localhost:${ports.api}/admin
  API                http://localhost:${ports.api}/v1

Test logins, whose codes are printed here. Any other address signs up.

${logins.map(({ role, email }) => `  ${role.padEnd(19)}${email}`).join('\n')}

The seeded members live around ${SEED_CITY}, so pick that city. They are bots that like back,
chat, accept invites and join Rush. When one of them acts, its clue is printed here.
`;
}

async function runUntilStopped(): Promise<void> {
  const ports: Ports = {
    api: await resolveFreePort('PORT', 3000),
    browser: await resolveFreePort('BROWSER_PORT', 8081),
    phone: await resolveFreePort('PHONE_PORT', 8082),
  };
  const lanHost = findLanHost();
  const stopServer = await startDevServer(ports.api);

  await new Promise<void>((resolve, reject) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
    // Ctrl-C reaches Metro too, which then exits without an error code.
    const onExit = (exitCode: number | null): void =>
      exitCode ? reject(new Error(`Metro exited with code ${exitCode}.`)) : resolve();
    Promise.all([
      startMetro({
        projectDirectory: 'dev/browser',
        port: ports.browser,
        apiUrl: `http://localhost:${ports.api}`,
        onExit,
      }),
      startMetro({
        projectDirectory: 'dev/phone',
        port: ports.phone,
        apiUrl: `http://${lanHost}:${ports.api}`,
        onExit,
      }),
    ]).then(() => console.log(formatSummary(ports, lanHost)), reject);
  }).finally(stopServer);
}

try {
  await runUntilStopped();
  process.exit(0);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
