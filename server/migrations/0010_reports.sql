CREATE TABLE reports (
  id uuid PRIMARY KEY,
  -- The order of arrival.
  sequence_number integer NOT NULL GENERATED ALWAYS AS IDENTITY,
  reporter_id uuid NOT NULL REFERENCES users,
  target_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL CHECK (reason IN ('harassment', 'nudity', 'underage', 'scam', 'other')),
  text text CHECK (char_length(text) BETWEEN 1 AND 500),
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'actioned', 'dismissed')),
  -- A copy of what was reported. Null, like text, once its retention period has passed.
  evidence jsonb,
  -- The photo files that evidence names. They are copies, with no row in photos, so they outlive the originals.
  photo_ids uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  resolved_at timestamptz,
  CHECK (reporter_id <> target_id),
  CHECK ((state = 'open') = (resolved_at IS NULL))
);
CREATE INDEX reports_open_queue ON reports ((reason <> 'underage'), sequence_number) WHERE state = 'open';
CREATE INDEX reports_resolved_queue ON reports (state, sequence_number);
CREATE INDEX reports_reporter_id ON reports (reporter_id, created_at);
CREATE INDEX reports_target_id ON reports (target_id, sequence_number);
CREATE INDEX reports_evidence_expiry ON reports (resolved_at) WHERE evidence IS NOT NULL;
