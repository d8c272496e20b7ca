/** An entry has no foreign key to its job, because it can be on a phone without that job. */
const TABLES = `
  CREATE TABLE findings (id TEXT PRIMARY KEY, turbineId TEXT NOT NULL, turbine TEXT NOT NULL);
  CREATE INDEX findingsOfTurbine ON findings (turbineId, id);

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
const TRIGGERS = `
  CREATE TRIGGER entriesFollowMovedJob AFTER UPDATE OF date ON jobs
  BEGIN ${followJob('NEW.id')} END;
  CREATE TRIGGER entriesFollowAddedJob AFTER INSERT ON jobs
  BEGIN ${followJob('NEW.id')} END;
  CREATE TRIGGER addedEntryFollowsJob AFTER INSERT ON findingEntries
  BEGIN ${followJob('NEW.jobId')} END;`;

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

export const FINDINGS_MIGRATION = TABLES + TRIGGERS + FROM_MARKED_PHOTOS;
