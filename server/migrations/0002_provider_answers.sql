-- Up Migration

-- A provider's latest answer to each question. Nothing in it tells who asked.
CREATE TABLE provider_answers (
  -- Part of the key, so that one provider's data is never sent under another's name.
  provider text NOT NULL,
  question text NOT NULL,
  answer json,
  fetched_at timestamptz,
  -- Until then one process is asking the provider, and the others wait for its answer.
  claimed_until timestamptz,
  PRIMARY KEY (provider, question),
  CHECK ((answer IS NULL) = (fetched_at IS NULL))
);

-- Down Migration

DROP TABLE provider_answers;
