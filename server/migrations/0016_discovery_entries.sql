-- What discovery needs to skip a profile, in rows a fifth the size of a profile's. A viewer's swiped
-- profiles come first in their list, and each is read here to be skipped.
CREATE TABLE discovery_entries (
  user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
  city_id integer NOT NULL,
  sequence_number integer NOT NULL,
  date_of_birth date NOT NULL,
  gender text NOT NULL
);

INSERT INTO discovery_entries
SELECT user_id, city_id, sequence_number, date_of_birth, gender FROM profiles WHERE NOT is_paused;

-- With user_id included, the vacuumed part of the table is not read at all. This index replaces
-- profiles_discovery, which release 1.0.0 needs during a rolling restart and a later migration can drop.
CREATE INDEX discovery_entries_city_id ON discovery_entries (city_id, sequence_number DESC, date_of_birth, gender)
  INCLUDE (user_id);

CREATE FUNCTION replace_discovery_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM discovery_entries WHERE user_id = NEW.user_id;
  END IF;
  IF NOT NEW.is_paused THEN
    INSERT INTO discovery_entries VALUES (NEW.user_id, NEW.city_id, NEW.sequence_number, NEW.date_of_birth, NEW.gender);
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER profiles_insert_discovery_entry AFTER INSERT ON profiles
FOR EACH ROW EXECUTE FUNCTION replace_discovery_entry();

CREATE TRIGGER profiles_update_discovery_entry AFTER UPDATE ON profiles FOR EACH ROW
WHEN ((OLD.city_id, OLD.gender, OLD.is_paused) <> (NEW.city_id, NEW.gender, NEW.is_paused))
EXECUTE FUNCTION replace_discovery_entry();

-- Like the birth years, the genders only grow.
ALTER TABLE city_member_spans ADD COLUMN genders text[] NOT NULL DEFAULT '{}';

UPDATE city_member_spans AS spans SET genders = members.genders
FROM (SELECT city_id, array_agg(DISTINCT gender) AS genders FROM profiles GROUP BY city_id) AS members
WHERE members.city_id = spans.city_id;

CREATE OR REPLACE FUNCTION index_profile_for_discovery() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  birth_year integer;
BEGIN
  NEW.date_of_birth := (SELECT date_of_birth FROM users WHERE id = NEW.user_id);
  NEW.earth := (SELECT earth FROM cities WHERE id = NEW.city_id);
  birth_year := extract(year FROM NEW.date_of_birth);

  INSERT INTO city_member_spans AS spans (city_id, earth, birth_years, genders)
  SELECT NEW.city_id, NEW.earth, int4range(birth_year, birth_year, '[]'), ARRAY[NEW.gender]
  -- Without this check, each profile saved in a city would wait for the lock on that city's row.
  WHERE NOT EXISTS (
    SELECT FROM city_member_spans
    WHERE city_id = NEW.city_id AND birth_years @> birth_year AND NEW.gender = ANY (genders))
  ON CONFLICT (city_id) DO UPDATE
  SET birth_years = range_merge(spans.birth_years, excluded.birth_years),
      genders = array_remove(spans.genders, NEW.gender) || NEW.gender;
  RETURN NEW;
END
$$;

CREATE OR REPLACE TRIGGER profiles_index_for_discovery BEFORE INSERT OR UPDATE OF city_id, gender ON profiles
FOR EACH ROW EXECUTE FUNCTION index_profile_for_discovery();

-- The one definition of the discovery filter, apart from the viewer's swipes.
CREATE FUNCTION list_eligible_profiles(viewer discovery_viewers, at_time timestamptz) RETURNS SETOF profiles
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT profiles.*
  FROM profiles
  JOIN list_visible_users(viewer.user_id) AS users ON users.id = profiles.user_id
  WHERE NOT profiles.is_paused AND profiles.user_id <> viewer.user_id AND fits_preferences(viewer, profiles, at_time)
$$;

-- Rush checks one profile at a time, so this looks up one swipe and does not read them all.
CREATE OR REPLACE FUNCTION list_candidates(viewer discovery_viewers, at_time timestamptz) RETURNS SETOF profiles
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT *
  FROM list_eligible_profiles(viewer, at_time) AS profiles
  WHERE (SELECT kind FROM likes WHERE from_id = viewer.user_id AND to_id = profiles.user_id) IS NULL
$$;
