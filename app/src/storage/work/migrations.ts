import { FINDINGS_MIGRATION, TAKEN_BACK_CHECKS_MIGRATION } from './findings/migration';
import { TIME_DAYS_MIGRATION } from './timeDaysMigration';

export const workMigrations: string[] = [
  `CREATE TABLE history (turbineId TEXT PRIMARY KEY, query TEXT NOT NULL, at TEXT NOT NULL);`,
  `CREATE TABLE favorites (turbineId TEXT PRIMARY KEY, turbine TEXT NOT NULL, addedAt TEXT NOT NULL);`,

  `CREATE TABLE jobs (
     id TEXT PRIMARY KEY,
     turbineId TEXT NOT NULL,
     turbineLabel TEXT NOT NULL,
     title TEXT NOT NULL,
     taskType TEXT NOT NULL,
     date TEXT NOT NULL,
     status TEXT NOT NULL,
     stateLeft TEXT,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL,
     customer TEXT NOT NULL,
     orderNumber TEXT NOT NULL,
     turbine TEXT NOT NULL,
     notes TEXT NOT NULL
   );
   CREATE TRIGGER jobKeepsItsTurbine BEFORE UPDATE OF turbineId, turbineLabel, turbine ON jobs
   BEGIN SELECT RAISE(ABORT, 'The turbine of a job cannot be changed.'); END;

   CREATE TABLE photos (
     id TEXT PRIMARY KEY,
     jobId TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
     sequence INTEGER NOT NULL,
     filePath TEXT NOT NULL UNIQUE,
     caption TEXT NOT NULL,
     finding TEXT,
     takenAt TEXT,
     addedAt TEXT NOT NULL,
     lat REAL,
     lon REAL,
     UNIQUE (jobId, sequence)
   );
   CREATE TABLE awaitedPictures (jobId TEXT PRIMARY KEY REFERENCES jobs ON DELETE CASCADE);

   CREATE TABLE lmraDrafts (
     jobId TEXT PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
     form TEXT NOT NULL,
     touchedAt TEXT NOT NULL
   );
   CREATE TABLE lmras (
     jobId TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
     sequence INTEGER NOT NULL,
     result TEXT NOT NULL,
     activity TEXT NOT NULL,
     submittedAt TEXT NOT NULL,
     record TEXT NOT NULL,
     PRIMARY KEY (jobId, sequence)
   ) WITHOUT ROWID;
   CREATE INDEX lmraOutcomes ON lmras (jobId, sequence, result, activity, submittedAt);
   CREATE TRIGGER lmraIsNotUpdated BEFORE UPDATE ON lmras
   BEGIN SELECT RAISE(ABORT, 'A submitted LMRA cannot be altered.'); END;
   CREATE TRIGGER lmraIsNotReplaced BEFORE INSERT ON lmras
   WHEN EXISTS (SELECT 1 FROM lmras WHERE jobId = NEW.jobId AND sequence = NEW.sequence)
   BEGIN SELECT RAISE(ABORT, 'A submitted LMRA cannot be altered.'); END;
   CREATE TRIGGER lmraGoesOnlyWithItsJob BEFORE DELETE ON lmras
   WHEN EXISTS (SELECT 1 FROM jobs WHERE id = OLD.jobId)
   BEGIN SELECT RAISE(ABORT, 'A submitted LMRA cannot be altered.'); END;

   CREATE TABLE reports (
     id TEXT PRIMARY KEY,
     jobId TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
     filePath TEXT NOT NULL UNIQUE,
     sizeBytes INTEGER NOT NULL,
     createdAt TEXT NOT NULL
   );
   CREATE INDEX reportsOfJob ON reports (jobId);
   CREATE TABLE logo (dataUrl TEXT NOT NULL);`,

  `CREATE TABLE wrenches (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     pressureUnit TEXT NOT NULL,
     torqueUnit TEXT NOT NULL,
     chart TEXT NOT NULL,
     updatedAt TEXT NOT NULL
   );`,

  `CREATE TABLE siteNotes (
     turbineId TEXT NOT NULL,
     field TEXT NOT NULL,
     text TEXT NOT NULL,
     updatedAt TEXT NOT NULL,
     PRIMARY KEY (turbineId, field)
   );`,

  `ALTER TABLE jobs ADD COLUMN changedAt TEXT NOT NULL DEFAULT '{}';
   ALTER TABLE photos ADD COLUMN changedAt TEXT NOT NULL DEFAULT '{}';`,

  `CREATE INDEX jobsAsListed ON jobs (status, date, createdAt, turbineId);`,

  // An LMRA's place in its job's list may change, so that a restore can put others before it.
  `ALTER TABLE jobs DROP COLUMN changedAt;
   ALTER TABLE photos DROP COLUMN changedAt;
   DROP TRIGGER lmraIsNotUpdated;
   CREATE TRIGGER lmraIsNotUpdated
   BEFORE UPDATE OF jobId, result, activity, submittedAt, record ON lmras
   BEGIN SELECT RAISE(ABORT, 'A submitted LMRA cannot be altered.'); END;`,

  `CREATE TABLE restoredParts (
     backupId TEXT NOT NULL,
     number INTEGER NOT NULL,
     total INTEGER NOT NULL,
     createdAt TEXT NOT NULL,
     isWhole INTEGER NOT NULL
   );`,

  `ALTER TABLE jobs ADD COLUMN activity TEXT;
   ALTER TABLE jobs ADD COLUMN liftLimitMs REAL;`,

  `CREATE TABLE jobSearch (
     jobId TEXT PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
     words TEXT NOT NULL,
     plainOrderNumber TEXT NOT NULL
   );
   CREATE TRIGGER changedJobLeavesSearch AFTER UPDATE OF title, customer, orderNumber ON jobs
   BEGIN DELETE FROM jobSearch WHERE jobId = NEW.id; END;
   CREATE INDEX jobsOfTurbine ON jobs (turbineId);`,

  `CREATE TABLE revision (mark TEXT NOT NULL);
   INSERT INTO revision VALUES (hex(randomblob(8)));`,

  FINDINGS_MIGRATION,

  `ALTER TABLE photos ADD COLUMN marks TEXT NOT NULL DEFAULT '[]';`,

  `CREATE TABLE serviceSheets (
     jobId TEXT PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
     times TEXT NOT NULL,
     parts TEXT NOT NULL,
     bolts TEXT NOT NULL
   );`,

  TIME_DAYS_MIGRATION,

  `ALTER TABLE wrenches ADD COLUMN calibratedUntil TEXT;`,

  `CREATE TABLE signatures (
     jobId TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
     role TEXT NOT NULL,
     name TEXT NOT NULL,
     strokes TEXT NOT NULL,
     isAbsent INTEGER NOT NULL,
     signedAt TEXT NOT NULL,
     signedContent TEXT NOT NULL,
     PRIMARY KEY (jobId, role)
   );`,

  `CREATE TABLE handedOverJobs (
     jobId TEXT PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
     handedOverOn TEXT NOT NULL
   );
   CREATE TRIGGER doneJobIsBack AFTER UPDATE OF status ON jobs WHEN NEW.status = 'done'
   BEGIN DELETE FROM handedOverJobs WHERE jobId = NEW.id; END;`,

  TAKEN_BACK_CHECKS_MIGRATION,

  `ALTER TABLE signatures ADD COLUMN signedFindings TEXT NOT NULL DEFAULT 'null';`,

  // A list that never had an entry becomes NULL. SQLite can drop NOT NULL only by rebuilding the table.
  `CREATE TABLE oldSheets AS SELECT * FROM serviceSheets;
   DROP TABLE timeDays;
   DROP TABLE serviceSheets;
   CREATE TABLE serviceSheets (
     jobId TEXT PRIMARY KEY REFERENCES jobs ON DELETE CASCADE,
     times TEXT,
     parts TEXT,
     bolts TEXT
   );
   ${TIME_DAYS_MIGRATION}
   INSERT INTO serviceSheets
   SELECT jobId, nullif(times, '[]'), nullif(parts, '[]'), nullif(bolts, '[]') FROM oldSheets;
   DROP TABLE oldSheets;`,

  // The index gains the new column, so that the user's own crew is found without reading every record.
  `ALTER TABLE lmras ADD COLUMN isOwn INTEGER NOT NULL DEFAULT 1;
   DROP INDEX lmraOutcomes;
   CREATE INDEX lmraOutcomes ON lmras (jobId, sequence, result, activity, submittedAt, isOwn);`,
];
