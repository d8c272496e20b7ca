/** An entry has no foreign key to its job, because it can be on a phone without that job. */
const TABLES = `
  CREATE TABLE findings (id TEXT PRIMARY KEY, turbineId TEXT NOT NULL, turbine TEXT NOT NULL);
  CREATE INDEX findingsOfTurbine ON findings (turbineId);

  CREATE TABLE findingEntries (
    findingId TEXT NOT NULL REFERENCES findings ON DELETE CASCADE,
    jobId TEXT NOT NULL,
    state TEXT NOT NULL,
    day TEXT NOT NULL,
    jobCreatedAt TEXT NOT NULL,
    recordedOn TEXT NOT NULL,
    severity TEXT NOT NULL,
    dueDate TEXT,
    component TEXT,
    description TEXT NOT NULL,
    action TEXT NOT NULL,
    blade TEXT,
    side TEXT,
    radiusM REAL,
    damage TEXT,
    category INTEGER,
    PRIMARY KEY (findingId, jobId)
  ) WITHOUT ROWID;
  CREATE INDEX entriesOfJob ON findingEntries (jobId, state);

  CREATE TABLE findingPhotos (
    findingId TEXT NOT NULL,
    jobId TEXT NOT NULL,
    photoId TEXT NOT NULL REFERENCES photos ON DELETE CASCADE,
    PRIMARY KEY (photoId, findingId),
    FOREIGN KEY (findingId, jobId) REFERENCES findingEntries ON DELETE CASCADE
  ) WITHOUT ROWID;
  CREATE INDEX photosOfEntry ON findingPhotos (jobId, findingId);`;

/** An entry follows its job's date. One that was entered on the day itself is never postponed. */
const followJob = (jobId: string) => `
  UPDATE findingEntries SET day = jobs.date FROM jobs
  WHERE jobs.id = ${jobId} AND jobId = ${jobId}
    AND (jobs.date < day OR (jobs.date > day AND day != recordedOn));`;

/** A restore can add a job and its entries in either order. */
const DAY_TRIGGERS = `
  CREATE TRIGGER entriesFollowMovedJob AFTER UPDATE OF date ON jobs
  BEGIN ${followJob('NEW.id')} END;
  CREATE TRIGGER entriesFollowAddedJob AFTER INSERT ON jobs
  BEGIN ${followJob('NEW.id')} END;
  CREATE TRIGGER addedEntryFollowsJob AFTER INSERT ON findingEntries
  BEGIN ${followJob('NEW.jobId')} END;`;

/**
 * An entry is superseded by each later entry of its finding. It is also superseded by a fix that was
 * entered on the same day or after, so that moving a job reopens nothing. But no fix supersedes what
 * was seen after it had been entered. The `by` columns are those of the superseding entry.
 */
const SUPERSEDED_ENTRIES = `
  CREATE VIEW supersededEntries AS
  SELECT findingId, entry.jobId, other.day AS byDay, other.jobCreatedAt AS byJobCreatedAt
  FROM findingEntries AS entry JOIN findingEntries AS other USING (findingId)
  WHERE ((other.state != 'new', other.day, other.jobCreatedAt, other.jobId)
      > (entry.state != 'new', entry.day, entry.jobCreatedAt, entry.jobId)
      AND NOT (other.state = 'fixed' AND other.recordedOn < min(entry.day, entry.recordedOn)))
     OR (other.state = 'fixed' AND other.recordedOn >= entry.recordedOn);`;

const refreshOpen = (findingId: string) => `
  DELETE FROM openFindings WHERE findingId = ${findingId};
  INSERT INTO openFindings
  SELECT turbineId, findingId, jobId, severity, dueDate
  FROM findings JOIN findingEntries ON findingId = id
  WHERE id = ${findingId} AND state != 'fixed'
    AND jobId NOT IN (SELECT jobId FROM supersededEntries WHERE findingId = ${findingId});`;

/** This table is an index of each open finding's latest entry. Only its triggers write it. */
const OPEN_FINDINGS = `
  CREATE TABLE openFindings (
    turbineId TEXT NOT NULL,
    findingId TEXT NOT NULL UNIQUE,
    jobId TEXT NOT NULL,
    severity TEXT NOT NULL,
    dueDate TEXT,
    PRIMARY KEY (turbineId, findingId)
  ) WITHOUT ROWID;
  CREATE TRIGGER addedEntryRefreshesOpen AFTER INSERT ON findingEntries
  BEGIN ${refreshOpen('NEW.findingId')} END;
  CREATE TRIGGER changedEntryRefreshesOpen AFTER UPDATE ON findingEntries
  BEGIN ${refreshOpen('NEW.findingId')} END;
  CREATE TRIGGER deletedEntryRefreshesOpen AFTER DELETE ON findingEntries
  BEGIN ${refreshOpen('OLD.findingId')} END;`;

/** A finding takes its photo's id, as it does when a backup of format 1 is read. */
const FROM_MARKED_PHOTOS = `
  INSERT INTO findings
  SELECT photos.id, turbineId, turbine FROM photos JOIN jobs ON jobs.id = jobId
  WHERE finding IS NOT NULL ORDER BY date, createdAt, jobId, sequence;

  INSERT INTO findingEntries
    (findingId, jobId, state, day, jobCreatedAt, recordedOn, severity, description, action)
  SELECT photos.id, jobId, 'new', date, createdAt, substr(addedAt, 1, 10), finding, caption, ''
  FROM photos JOIN jobs ON jobs.id = jobId WHERE finding IS NOT NULL;

  INSERT INTO findingPhotos SELECT findingId, jobId, findingId FROM findingEntries;
  ALTER TABLE photos DROP COLUMN finding;`;

export const FINDINGS_MIGRATION =
  TABLES + DAY_TRIGGERS + SUPERSEDED_ENTRIES + OPEN_FINDINGS + FROM_MARKED_PHOTOS;

/**
 * A check that is taken back is remembered, so that a restore can tell it from one that was never
 * made. It has its own table, because nothing else may count it. A row in one table replaces the other's.
 */
export const TAKEN_BACK_CHECKS_MIGRATION = `
  CREATE TABLE takenBackChecks (
    findingId TEXT NOT NULL REFERENCES findings ON DELETE CASCADE,
    jobId TEXT NOT NULL,
    day TEXT NOT NULL,
    jobCreatedAt TEXT NOT NULL,
    recordedOn TEXT NOT NULL,
    PRIMARY KEY (findingId, jobId)
  ) WITHOUT ROWID;
  CREATE TRIGGER takenBackCheckReplacesEntry AFTER INSERT ON takenBackChecks
  BEGIN DELETE FROM findingEntries WHERE findingId = NEW.findingId AND jobId = NEW.jobId; END;
  CREATE TRIGGER entryReplacesTakenBackCheck AFTER INSERT ON findingEntries
  BEGIN DELETE FROM takenBackChecks WHERE findingId = NEW.findingId AND jobId = NEW.jobId; END;`;
