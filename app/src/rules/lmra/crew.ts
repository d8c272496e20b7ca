/** Work above the ground needs two people, so that one can rescue the other. */
export const MIN_CREW_SIZE = 2;

/**
 * "Brandt, Jana" is one person and "Jana, Murat" are two, so a field is never split. The form asks
 * the user about such a field instead.
 */
export function mayNameSeveral(field: string): boolean {
  return /\S\s*([,;/&+]|\s(und|and)\s)\s*\S/i.test(field);
}

/** Returns the distinct names in the crew fields. A field without a letter names nobody. */
export function namedCrew(fields: string[]): string[] {
  const names = fields
    .map((field) => field.normalize().trim().replace(/\s+/g, ' '))
    .filter((name) => /\p{Letter}/u.test(name));

  return names.filter(
    (name, index) =>
      names.findIndex((other) => other.toLowerCase() === name.toLowerCase()) === index,
  );
}
