import { once } from 'node:events';
import { createServer } from 'node:net';

import { z } from 'zod';

const portSchema = z.coerce.number().int().min(1).max(65_535);

/** Returns the port that the environment variable names, or `defaultPort`. Throws advice when it is not free. */
export async function resolveFreePort(variableName: string, defaultPort: number): Promise<number> {
  const { data: port } = portSchema.safeParse(process.env[variableName] || defaultPort);
  if (!port) throw new Error(`${variableName} must be a port number, received ${process.env[variableName]}.`);

  const listener = createServer().listen(port);
  await once(listener, 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is already in use.\nStop the program that uses it, or pick another: ${variableName}=${port + 10} npm run dev`,
    );
  });
  await once(listener.close(), 'close');
  return port;
}
