export const directoryMigrations: string[] = [
  `
  CREATE TABLE turbines (
    -- Search reads these four of every row, and SQLite reaches early columns soonest.
    haystack TEXT NOT NULL,
    id TEXT NOT NULL PRIMARY KEY,
    nameWords TEXT NOT NULL,
    farmWords TEXT NOT NULL,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    status TEXT NOT NULL,
    manufacturer TEXT,
    name TEXT NOT NULL,
    windFarm TEXT,
    model TEXT,
    temporarilyShutDown INTEGER NOT NULL,
    commissioningDate TEXT,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    offshore INTEGER NOT NULL,
    municipality TEXT,
    district TEXT,
    postcode TEXT,
    state TEXT,
    hubHeightM REAL,
    rotorDiameterM REAL,
    ratedPowerKw REAL,
    updatedAt TEXT NOT NULL,
    downloadNumber INTEGER NOT NULL
  );

  -- Holds all that clustering reads, so the map never opens the table to count.
  CREATE INDEX turbinesOnMap ON turbines (x, y, status, manufacturer);

  CREATE TABLE syncState (
    usable INTEGER NOT NULL DEFAULT 0,
    datasetVersion TEXT,
    checkedAt TEXT,
    downloadNumber INTEGER NOT NULL DEFAULT 0,
    downloadVersion TEXT,
    cursor TEXT,
    loaded INTEGER NOT NULL DEFAULT 0,
    total INTEGER NOT NULL DEFAULT 0
  );
  INSERT INTO syncState DEFAULT VALUES;

  CREATE TABLE weather (turbineId TEXT PRIMARY KEY, fetchedAt TEXT NOT NULL, body TEXT NOT NULL);
  `,
  `
  -- The server's latest word on the news, and on each address.
  CREATE TABLE answers (question TEXT PRIMARY KEY, fetchedAt TEXT NOT NULL, body TEXT NOT NULL);
  `,

  `
  -- A turbine that leaves the register keeps its last facts here, for its site notes and emergency card.
  CREATE TABLE formerTurbines (id TEXT PRIMARY KEY, turbine TEXT NOT NULL);

  -- A row sums up the turbines of one status and manufacturer in the tile whose corner is x, y.
  CREATE TABLE mapTiles (
    -- Where this is set, the row sums up all manufacturers, which is what most views need.
    isTotal INTEGER NOT NULL,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    status TEXT NOT NULL,
    manufacturer TEXT,
    count INTEGER NOT NULL,
    sumX INTEGER NOT NULL,
    sumY INTEGER NOT NULL,
    minX INTEGER NOT NULL,
    minY INTEGER NOT NULL,
    maxX INTEGER NOT NULL,
    maxY INTEGER NOT NULL
  );

  -- Search corrects typing errors to these folded words.
  CREATE TABLE placeWords (word TEXT PRIMARY KEY) WITHOUT ROWID;
  `,
];
