import { executeStatement, queryExists, type Queryable } from './database';

export interface SocketConnection {
  socketId: string;
  userId: string;
}

export async function renewServerProcess(db: Queryable, processId: string, lifetimeSeconds: number): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO server_processes (id, expires_at) VALUES ($1, now() + make_interval(secs => $2))
     ON CONFLICT (id) DO UPDATE SET expires_at = excluded.expires_at`,
    [processId, lifetimeSeconds],
  );
}

/** Deletes `processId`, and each process that expired over a day ago, with their connections. */
export async function deleteServerProcesses(db: Queryable, processId: string): Promise<void> {
  await executeStatement(db, "DELETE FROM server_processes WHERE id = $1 OR expires_at < now() - interval '1 day'", [
    processId,
  ]);
}

export async function insertSocketConnections(
  db: Queryable,
  processId: string,
  connections: SocketConnection[],
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO socket_connections (socket_id, user_id, process_id)
     SELECT socket_id, user_id, $1 FROM unnest($2::text[], $3::uuid[]) AS connections (socket_id, user_id)
     ON CONFLICT DO NOTHING`,
    [processId, connections.map(({ socketId }) => socketId), connections.map(({ userId }) => userId)],
  );
}

export async function deleteSocketConnections(db: Queryable, socketIds: string[]): Promise<void> {
  await executeStatement(db, 'DELETE FROM socket_connections WHERE socket_id = ANY($1)', [socketIds]);
}

export function isUserOnline(db: Queryable, userId: string): Promise<boolean> {
  return queryExists(db, 'SELECT FROM online_users WHERE user_id = $1', [userId]);
}
