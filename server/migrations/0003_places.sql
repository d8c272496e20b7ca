-- Up Migration

-- Places from OpenStreetMap. A hotel with a restaurant has a row in each category.
CREATE TABLE places (
  category text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  name text,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  phone text,
  opening_hours text,
  PRIMARY KEY (category, id)
);

CREATE INDEX places_by_position ON places (category, lat, lon);

-- Down Migration

DROP TABLE places;
