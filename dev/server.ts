import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import fastifyCors from '@fastify/cors';

import { createRushJob } from './bots/rush';
import { startBots } from './bots/start-bots';
import { createDatabase, getDatabaseUrl } from './databases';
import { REPOSITORY_ROOT } from './expo-cli';
import { seedDatabase } from './seed/seed-database';
import { startSmtpInbox } from './smtp-inbox';
import { createTestStore, registerTestStoreRoute } from './test-store';
import { systemClock } from '../server/src/adapters/clock';
import { createSmtpMailer } from '../server/src/adapters/mailer';
import { createDirectoryPhotoStore } from '../server/src/adapters/photo-store';
import { buildServer } from '../server/src/build-server';
import { startJobs } from '../server/src/jobs/scheduler';
import { type Config, parseConfig } from '../server/src/lib/config';
import { startServer } from '../server/src/start-server';

const DEV_DATABASE_NAME = 'charmade_dev';
const DATA_DIRECTORY = path.join(REPOSITORY_ROOT, '.data');

/** The secret is random, because the local network can reach this server, and stored, so sessions outlive a restart. */
async function loadTokenSecret(): Promise<string> {
  const secretPath = path.join(DATA_DIRECTORY, 'token-secret');
  if (!existsSync(secretPath)) {
    await mkdir(DATA_DIRECTORY, { recursive: true });
    await writeFile(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFile(secretPath, 'utf8');
}

async function createConfig(port: number, smtpUrl: string, stores: Config['stores']): Promise<Config> {
  const config = parseConfig({
    DATABASE_URL: getDatabaseUrl(DEV_DATABASE_NAME),
    HOST: '0.0.0.0',
    PORT: String(port),
    PUBLIC_URL: `http://localhost:${port}`,
    TOKEN_SECRET: await loadTokenSecret(),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Charmade <hello@charmade.test>',
    PHOTO_DIRECTORY: path.join(DATA_DIRECTORY, 'photos'),
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
    // Required settings, which `turn: null` replaces with direct media connections.
    TURN_URLS: 'turn:unused',
    TURN_SECRET: 'unused',
  });
  return { ...config, stores, turn: null };
}

/** Starts the real server with an SMTP inbox, a test store, the seed and the bots. Returns the function that stops them. */
export async function startDevServer(port: number): Promise<() => Promise<void>> {
  await createDatabase(DEV_DATABASE_NAME);
  console.log(`Preparing the ${DEV_DATABASE_NAME} database. The first start also imports cities and draws portraits.`);

  const inbox = await startSmtpInbox(({ to, code, subject }) => {
    console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}`);
  });
  const store = await createTestStore();
  const config = await createConfig(port, inbox.url, store.config);
  const server = buildServer({
    config,
    clock: systemClock,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    photoStore: createDirectoryPhotoStore(config.photoDirectory),
  });
  const { app, context } = server;
  // Metro serves the browser preview from another origin.
  app.register(fastifyCors, { methods: '*', maxAge: 3600 });
  registerTestStoreRoute(app, store);
  await startServer(server);

  const users = await seedDatabase(context);
  const serverUrl = `http://127.0.0.1:${port}`;
  const botController = new AbortController();
  const bots = await startBots(users, {
    context,
    serverUrl,
    delayFactor: 1,
    printLine: console.log,
    signal: botController.signal,
  });
  const stopRushJob = startJobs(context, [createRushJob(bots)]);

  return async () => {
    botController.abort();
    await stopRushJob();
    await Promise.all([app.close(), inbox.stop()]);
  };
}
