-- The Socket.IO adapter stores payloads here that exceed NOTIFY's limit of 8,000 bytes.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);

-- Each process renews its row, so the connections of a killed process expire with it.
CREATE TABLE server_processes (
  id uuid PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE TABLE socket_connections (
  socket_id text PRIMARY KEY,
  user_id uuid NOT NULL,
  process_id uuid NOT NULL REFERENCES server_processes ON DELETE CASCADE
);
CREATE INDEX socket_connections_user_id ON socket_connections (user_id);

-- One row for each open socket. Process liveness uses the database's clock, which all processes share.
CREATE VIEW online_users AS
SELECT socket_connections.user_id
FROM socket_connections
JOIN server_processes ON server_processes.id = socket_connections.process_id
WHERE server_processes.expires_at > now();
