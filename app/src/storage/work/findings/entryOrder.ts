/**
 * Returns the SQL terms that order a finding's entries: the one that made it, then by day, then by
 * the age of their jobs. The view `supersededEntries` has them too, so a change needs a migration.
 */
export function entryOrder(table: string, direction: '' | 'DESC' = ''): string {
  return ["state != 'new'", 'day', 'jobCreatedAt', 'jobId']
    .map((term) => `${table}.${term} ${direction}`)
    .join();
}
