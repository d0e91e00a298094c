import closeWithGrace from 'close-with-grace';

import { systemClock } from './adapters/clock';
import { createSmtpMailer } from './adapters/mailer';
import { createDirectoryPhotoStore } from './adapters/photo-store';
import { buildServer } from './build-server';
import { parseConfig } from './lib/config';
import { startServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 10_000;

try {
  const config = parseConfig(process.env);
  const server = buildServer({
    config,
    clock: systemClock,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    photoStore: createDirectoryPhotoStore(config.photoDirectory),
  });
  await startServer(server);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.app.log }, async ({ err }) => {
    if (err) server.app.log.error({ err }, 'uncaught error');
    await server.app.close();
  });
} catch (error) {
  console.error(`The server could not start. ${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
