/** Tells whether one wrong, missing or extra letter, or two swapped ones, turn one word into the other. */
export function isOneEditApart(a: string, b: string): boolean {
  if (a === b) return false;

  let at = 0;
  while (a[at] === b[at]) at++;

  const restsAgree = (skipA: number, skipB: number) => a.slice(at + skipA) === b.slice(at + skipB);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && restsAgree(2, 2);

  return restsAgree(1, 1) || restsAgree(0, 1) || restsAgree(1, 0) || isSwap;
}
