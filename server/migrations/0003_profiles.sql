CREATE EXTENSION IF NOT EXISTS cube;

CREATE TABLE cities (
  -- The GeoNames id.
  id integer PRIMARY KEY,
  name text NOT NULL,
  region text NOT NULL,
  country text NOT NULL,
  population integer NOT NULL,
  latitude double precision NOT NULL,
  longitude double precision NOT NULL,
  -- The name, and the region with the country, in the normalized forms that a search compares.
  search_name text COLLATE "C" NOT NULL,
  search_area text COLLATE "C" NOT NULL,
  -- The city centre as a point in space, in km from the centre of the Earth.
  earth cube NOT NULL GENERATED ALWAYS AS (cube(ARRAY[
    6371 * cosd(latitude) * cosd(longitude),
    6371 * cosd(latitude) * sind(longitude),
    6371 * sind(latitude)
  ])) STORED
);
CREATE INDEX cities_search_name ON cities (search_name);

CREATE TABLE city_imports (gazetteer_version integer PRIMARY KEY);

-- The great-circle distance between two values of cities.earth.
CREATE FUNCTION calculate_distance_km(origin cube, destination cube) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371 * asin(least(cube_distance(origin, destination) / (2 * 6371), 1));

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  -- Null while a profile or a message shows the photo.
  unused_since timestamptz
);
CREATE INDEX photos_owner_id ON photos (owner_id, unused_since);
CREATE INDEX photos_unused_since ON photos (unused_since) WHERE unused_since IS NOT NULL;

CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 2 AND 30),
  bio text NOT NULL CHECK (char_length(bio) <= 300),
  gender text NOT NULL CHECK (gender IN ('woman', 'man', 'nonbinary')),
  city_id integer NOT NULL REFERENCES cities,
  interests text[] NOT NULL CHECK (cardinality(interests) <= 10),
  -- In display order. Empty only after a moderator has removed the last photo.
  photo_ids uuid[] NOT NULL CHECK (cardinality(photo_ids) <= 6),
  is_paused boolean NOT NULL DEFAULT false,
  is_open_to_hellos boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);

CREATE TABLE preferences (
  user_id uuid PRIMARY KEY REFERENCES users,
  genders text[] NOT NULL CHECK (cardinality(genders) > 0 AND genders <@ ARRAY['woman', 'man', 'nonbinary']),
  age_min integer NOT NULL,
  age_max integer NOT NULL,
  max_km integer NOT NULL CHECK (max_km BETWEEN 5 AND 300),
  CHECK (18 <= age_min AND age_min <= age_max AND age_max <= 99)
);
