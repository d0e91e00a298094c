CREATE TABLE rush_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  date_seconds integer NOT NULL CHECK (date_seconds BETWEEN 170 AND 600),
  -- The zone in which the scheduler entered the times.
  time_zone text NOT NULL,
  is_cancelled boolean NOT NULL DEFAULT false,
  -- The last state sent to the apps. The rules derive the state from the times, so a late job changes no result.
  announced_state text NOT NULL DEFAULT 'scheduled' CHECK (announced_state IN ('scheduled', 'open', 'closed')),
  CHECK (starts_at < ends_at)
);
CREATE INDEX rush_sessions_ends_at ON rush_sessions (ends_at);
CREATE INDEX rush_sessions_unclosed ON rush_sessions (starts_at) WHERE announced_state <> 'closed';

CREATE SEQUENCE rush_queue_positions;

CREATE TABLE rush_check_ins (
  user_id uuid NOT NULL REFERENCES users,
  session_id uuid NOT NULL REFERENCES rush_sessions ON DELETE CASCADE,
  state text NOT NULL CHECK (state IN ('waiting', 'paired', 'left')),
  -- The lowest is paired first. Negative for a user who has returned to the front.
  queue_position bigint NOT NULL,
  -- The game of the user's latest date in this session.
  game_id uuid,
  checked_in_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, session_id)
);
CREATE INDEX rush_check_ins_queue ON rush_check_ins (session_id, state, queue_position);

-- Each user's interest is the private choice of the date's game.
CREATE TABLE rush_dates (
  game_id uuid PRIMARY KEY REFERENCES games ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES rush_sessions ON DELETE CASCADE,
  user_a uuid NOT NULL REFERENCES users,
  user_b uuid NOT NULL REFERENCES users,
  UNIQUE (session_id, user_a, user_b),
  CHECK (user_a < user_b)
);

-- The check-ins that can be paired now. A user who has yet to make a private choice is still a participant.
CREATE VIEW rush_queue AS
SELECT session_id, user_id, queue_position
FROM rush_check_ins
WHERE state = 'waiting'
  AND EXISTS (SELECT FROM online_users WHERE online_users.user_id = rush_check_ins.user_id)
  AND NOT EXISTS (SELECT FROM active_participants WHERE active_participants.user_id = rush_check_ins.user_id);

-- The discovery filter both ways, for two users who have not met in this session.
CREATE FUNCTION can_rush_date(session uuid, first_id uuid, second_id uuid, at_time timestamptz) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN NOT EXISTS (
           SELECT FROM rush_dates
           WHERE session_id = session AND user_a = least(first_id, second_id) AND user_b = greatest(first_id, second_id))
     AND EXISTS (
           SELECT FROM discovery_viewers AS viewer, list_candidates(viewer, at_time) AS candidate
           WHERE viewer.user_id = first_id AND candidate.user_id = second_id)
     AND EXISTS (
           SELECT FROM discovery_viewers AS viewer, list_candidates(viewer, at_time) AS candidate
           WHERE viewer.user_id = second_id AND candidate.user_id = first_id);
END
$$;
