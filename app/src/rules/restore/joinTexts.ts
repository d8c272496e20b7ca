/** Puts the file's text under the phone's, with an empty line between them. */
export function joinParagraphs(onPhone: string, inFile: string): string {
  return textHoldingBoth(onPhone, inFile, '\n') ?? `${onPhone.trimEnd()}\n\n${inFile}`;
}

/** Puts both texts on one line. It returns null if they do not fit, since neither may be cut. */
export function joinInLine(onPhone: string, inFile: string, maxLength: number): string | null {
  const joined = textHoldingBoth(onPhone, inFile, ' / ') ?? `${onPhone} / ${inFile}`;

  return joined.length <= maxLength ? joined : null;
}

/** A text holds another only between separators, so "no oil leak" does not hold "oil leak". */
function textHoldingBoth(a: string, b: string, separator: string): string | null {
  const enclosed = (text: string) => separator + text.trim() + separator;
  if (enclosed(a).includes(enclosed(b))) return a;

  return enclosed(b).includes(enclosed(a)) ? b : null;
}
