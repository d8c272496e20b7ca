-- Up Migration

-- One row for each import that changed something.
CREATE TABLE datasets (
  revision integer PRIMARY KEY,
  -- Phones see only this. It is random, so another database's version is never taken for ours.
  version uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  turbine_count integer NOT NULL,
  imported_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE turbines (
  id text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  wind_farm text,
  manufacturer text,
  model text,
  status text NOT NULL CHECK (status IN ('existing', 'planned')),
  temporarily_shut_down boolean NOT NULL,
  commissioning_date date,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  offshore boolean NOT NULL,
  municipality text,
  district text,
  postcode text,
  state text,
  hub_height_m double precision,
  rotor_diameter_m double precision,
  rated_power_kw double precision,
  updated_at timestamptz NOT NULL DEFAULT now(),
  -- The import that last added, changed or removed the row.
  revision integer NOT NULL,
  -- A turbine that left the register stays as a tombstone, so that phones learn of it.
  removed boolean NOT NULL DEFAULT false,
  -- West to east in bands of about 5 km. Neighbours share most of their text, which gzips well.
  place double precision NOT NULL GENERATED ALWAYS AS (floor(lat * 20) * 360 + lon) STORED
);

CREATE INDEX turbines_by_place ON turbines (place, id, revision);
CREATE INDEX turbines_by_revision ON turbines (revision);

-- Down Migration

DROP TABLE turbines, datasets;
