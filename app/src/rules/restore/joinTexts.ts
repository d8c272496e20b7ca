/** Puts the file's text under the phone's, with an empty line between them. */
export function joinParagraphs(onPhone: string, inFile: string): string {
  return textContainingBoth(onPhone, inFile, '\n') ?? `${onPhone.trimEnd()}\n\n${inFile}`;
}

/** Puts both texts on one line. It returns null if they do not fit, since neither may be cut. */
export function joinInLine(onPhone: string, inFile: string, maxLength: number): string | null {
  const joined = textContainingBoth(onPhone, inFile, ' / ') ?? `${onPhone} / ${inFile}`;

  return joined.length <= maxLength ? joined : null;
}

/**
 * Returns the text that contains the other, if one does. Only whole parts between separators count,
 * so "no oil leak" does not contain "oil leak".
 */
function textContainingBoth(a: string, b: string, separator: string): string | null {
  const enclosed = (text: string) => separator + text.trim() + separator;
  if (enclosed(a).includes(enclosed(b))) return a;

  return enclosed(b).includes(enclosed(a)) ? b : null;
}
