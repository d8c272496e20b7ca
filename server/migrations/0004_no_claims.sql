-- Up Migration

-- Saved forecasts lack ICON's thunder, and saved warnings their gusts and ice. Both are fetched again.
DELETE FROM provider_answers WHERE answer IS NULL OR provider NOT IN ('Photon', 'News feed');

ALTER TABLE provider_answers
  DROP COLUMN claimed_until,
  ALTER COLUMN answer SET NOT NULL,
  ALTER COLUMN fetched_at SET NOT NULL;

-- Down Migration

DELETE FROM provider_answers WHERE provider NOT IN ('Photon', 'News feed');

ALTER TABLE provider_answers
  ADD COLUMN claimed_until timestamptz,
  ALTER COLUMN answer DROP NOT NULL,
  ALTER COLUMN fetched_at DROP NOT NULL;
