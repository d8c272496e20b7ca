/** Keyboards that lack these letters make people spell them this way. */
const SPELLINGS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss', ı: 'i', ł: 'l' };

/**
 * Returns the same key for "Jörg Müller" and "mueller, joerg". The search's `foldWords` goes too
 * far for names, since it would make one person of Michael and Michal.
 */
function personKey(name: string): string {
  const plain = name
    .normalize()
    .toLowerCase()
    .replace(/./g, (letter) => SPELLINGS[letter] ?? letter)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

  return (plain.match(/[\p{Letter}\d]+/gu) ?? []).sort().join(' ');
}

export function includesPerson(names: string[], name: string): boolean {
  return names.map(personKey).includes(personKey(name));
}

/** Returns each person once, in the spelling that comes first. */
export function distinctPeople(names: string[]): string[] {
  const keys = names.map(personKey);

  return names.filter((name, index) => keys.indexOf(personKey(name)) === index);
}
