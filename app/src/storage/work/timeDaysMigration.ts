/**
 * SQLite cannot index the days within a sheet's JSON, so triggers copy them into a table. A week's
 * entries are then found without reading every sheet.
 */
export const TIME_DAYS_MIGRATION = `
  CREATE TABLE timeDays (
    jobId TEXT NOT NULL REFERENCES serviceSheets ON DELETE CASCADE,
    day TEXT NOT NULL,
    PRIMARY KEY (jobId, day)
  ) WITHOUT ROWID;
  CREATE INDEX timeDaysByDay ON timeDays (day);

  CREATE TRIGGER newSheetListsDays AFTER INSERT ON serviceSheets
  WHEN json_valid(NEW.times)
  BEGIN
    INSERT INTO timeDays SELECT DISTINCT NEW.jobId, value ->> 'day' FROM json_each(NEW.times);
  END;

  CREATE TRIGGER changedSheetListsDays AFTER UPDATE OF times ON serviceSheets
  WHEN json_valid(NEW.times)
  BEGIN
    DELETE FROM timeDays WHERE jobId = NEW.jobId;
    INSERT INTO timeDays SELECT DISTINCT NEW.jobId, value ->> 'day' FROM json_each(NEW.times);
  END;`;
