/** For anything but work on the ground, so that one can rescue the other. */
export const SMALLEST_CREW = 2;

/** "Brandt, Jana" is one person and "Jana, Murat" are two, so a field is never split. The form asks. */
export function mayNameSeveral(field: string): boolean {
  return /\S\s*([,;/&+]|\s(und|and)\s)\s*\S/i.test(field);
}

/** The people who are named. A field without a letter names nobody, and a name counts once. */
export function namedCrew(fields: string[]): string[] {
  const names = fields
    .map((field) => field.normalize().trim().replace(/\s+/g, ' '))
    .filter((name) => /\p{Letter}/u.test(name));

  return names.filter(
    (name, index) =>
      names.findIndex((other) => other.toLowerCase() === name.toLowerCase()) === index,
  );
}
