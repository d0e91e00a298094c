CREATE TABLE likes (
  -- The id of a Spark, which reveals nothing about its sender.
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  from_id uuid NOT NULL REFERENCES users,
  to_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('like', 'pass')),
  created_at timestamptz NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (from_id, to_id),
  CHECK (from_id <> to_id)
);
CREATE INDEX likes_to_id ON likes (to_id, kind, sequence_number);

-- Apart from likes, so that neither withdrawing a like nor deleting its recipient gives it back.
CREATE TABLE daily_like_counts (
  user_id uuid PRIMARY KEY REFERENCES users,
  like_count integer NOT NULL,
  resets_at timestamptz NOT NULL
);

CREATE TABLE matches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_a uuid NOT NULL REFERENCES users,
  user_b uuid NOT NULL REFERENCES users,
  source text NOT NULL CHECK (source IN ('swipe', 'hello', 'game', 'rush')),
  created_at timestamptz NOT NULL,
  -- Set by a block, an unmatch, a ban or the deletion of both accounts. It ends the conversation too.
  ended_at timestamptz,
  CHECK (user_a < user_b)
);
CREATE UNIQUE INDEX matches_one_per_pair ON matches (user_a, user_b) WHERE ended_at IS NULL;
CREATE INDEX matches_user_b ON matches (user_b) WHERE ended_at IS NULL;
CREATE INDEX matches_ended_at ON matches (ended_at) WHERE ended_at IS NOT NULL;

-- The Matches whose screen has yet to open for a user.
CREATE TABLE unseen_matches (
  user_id uuid NOT NULL REFERENCES users,
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  PRIMARY KEY (user_id, match_id)
);
CREATE INDEX unseen_matches_match_id ON unseen_matches (match_id);

-- A trigger copies date_of_birth from users and earth from cities, so that the filter reads one table.
ALTER TABLE profiles
  ADD COLUMN date_of_birth date NOT NULL,
  ADD COLUMN earth cube NOT NULL,
  ADD COLUMN sequence_number integer GENERATED ALWAYS AS IDENTITY;
CREATE INDEX profiles_discovery ON profiles (city_id, sequence_number DESC, date_of_birth, gender) WHERE NOT is_paused;

-- The cities that have had members, with the span of their birth years. A span never shrinks:
-- discovery uses it only to skip the cities where nobody can fit.
CREATE TABLE city_member_spans (
  city_id integer PRIMARY KEY REFERENCES cities,
  earth cube NOT NULL,
  birth_years int4range NOT NULL
);
CREATE INDEX city_member_spans_earth ON city_member_spans USING gist (earth, birth_years);

CREATE FUNCTION index_profile_for_discovery() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  birth_year integer;
BEGIN
  NEW.date_of_birth := (SELECT date_of_birth FROM users WHERE id = NEW.user_id);
  NEW.earth := (SELECT earth FROM cities WHERE id = NEW.city_id);
  birth_year := extract(year FROM NEW.date_of_birth);

  INSERT INTO city_member_spans AS spans (city_id, earth, birth_years)
  SELECT NEW.city_id, NEW.earth, int4range(birth_year, birth_year, '[]')
  -- Without this check, each profile saved in a city would wait for the lock on that city's row.
  WHERE NOT EXISTS (SELECT FROM city_member_spans WHERE city_id = NEW.city_id AND birth_years @> birth_year)
  ON CONFLICT (city_id) DO UPDATE SET birth_years = range_merge(spans.birth_years, excluded.birth_years);
  RETURN NEW;
END
$$;

CREATE TRIGGER profiles_index_for_discovery BEFORE INSERT OR UPDATE OF city_id ON profiles
FOR EACH ROW EXECUTE FUNCTION index_profile_for_discovery();

-- Ages count by the date in UTC. The age gate uses the user's own date, which can be a day ahead, so
-- both functions below treat each user with a profile as 18 or older.
CREATE FUNCTION calculate_profile_age(date_of_birth date, at_time timestamptz) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN greatest(18, date_part('year', age(at_time AT TIME ZONE 'UTC', date_of_birth::timestamp))::integer);

CREATE VIEW discovery_viewers AS
SELECT user_id, earth, genders, age_min, age_max, max_km FROM profiles JOIN preferences USING (user_id);

-- The one definition of a viewer's preferences. PostgreSQL inlines it, so its conditions reach the indexes.
CREATE FUNCTION fits_preferences(viewer discovery_viewers, candidate profiles, at_time timestamptz) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT candidate.gender = ANY (viewer.genders)
     AND candidate.date_of_birth > (at_time AT TIME ZONE 'UTC') - make_interval(years => viewer.age_max + 1)
     AND candidate.date_of_birth <= (at_time AT TIME ZONE 'UTC')
           - make_interval(years => CASE WHEN viewer.age_min > 18 THEN viewer.age_min ELSE 0 END)
     AND calculate_distance_km(viewer.earth, candidate.earth) <= viewer.max_km
$$;

-- The one definition of the discovery filter. PostgreSQL inlines it, so join it in place of profiles.
CREATE FUNCTION list_candidates(viewer discovery_viewers, at_time timestamptz) RETURNS SETOF profiles
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT profiles.*
  FROM profiles
  JOIN list_visible_users(viewer.user_id) AS users ON users.id = profiles.user_id
  WHERE NOT profiles.is_paused
    AND profiles.user_id <> viewer.user_id
    AND profiles.user_id NOT IN (SELECT to_id FROM likes WHERE from_id = viewer.user_id)
    AND fits_preferences(viewer, profiles, at_time)
$$;

-- The likes that a viewer has received and not answered.
CREATE FUNCTION list_sparks(viewer uuid) RETURNS SETOF likes
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT likes.*
  FROM likes
  JOIN list_visible_users(viewer) AS users ON users.id = likes.from_id
  WHERE likes.to_id = viewer
    AND likes.kind = 'like'
    AND likes.from_id NOT IN (SELECT answers.to_id FROM likes AS answers WHERE answers.from_id = viewer)
$$;
