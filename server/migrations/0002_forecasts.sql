-- Up Migration

-- The latest forecast for each cell that was asked for. The cells that hold a turbine bound its size.
CREATE TABLE forecasts (
  -- Part of the key, so that one provider's data is never sent under another's name.
  provider text NOT NULL,
  cell text NOT NULL,
  forecast json,
  fetched_at timestamptz,
  -- Until then one process is asking the provider, and the others wait for its answer.
  claimed_until timestamptz,
  PRIMARY KEY (provider, cell),
  CHECK ((forecast IS NULL) = (fetched_at IS NULL))
);

-- Down Migration

DROP TABLE forecasts;
