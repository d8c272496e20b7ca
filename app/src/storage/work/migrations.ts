export const workMigrations: string[] = [
  `CREATE TABLE history (turbineId TEXT PRIMARY KEY, query TEXT NOT NULL, at TEXT NOT NULL);`,
];
