-- Both are null until the session's first refresh.
ALTER TABLE sessions
  -- The keyed hash of the family id that all of the session's refresh tokens share.
  ADD COLUMN family_hash bytea,
  ADD COLUMN rotated_at timestamptz;
CREATE INDEX sessions_family_hash ON sessions (family_hash) WHERE family_hash IS NOT NULL;

-- True until the mail server has accepted the code's mail.
ALTER TABLE sign_in_codes ADD COLUMN is_pending boolean NOT NULL DEFAULT false;

-- A photo whose files may be on disk without a row in photos: its upload has not committed, or its row is deleted.
CREATE TABLE photo_file_deletions (
  photo_id uuid PRIMARY KEY,
  due_at timestamptz NOT NULL
);
