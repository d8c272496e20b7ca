export const workMigrations: string[] = [
  `CREATE TABLE history (turbineId TEXT PRIMARY KEY, query TEXT NOT NULL, at TEXT NOT NULL);`,
  `CREATE TABLE favorites (turbineId TEXT PRIMARY KEY, turbine TEXT NOT NULL, addedAt TEXT NOT NULL);`,
];
