/** Joins the parts that are known, each once. */
export function dotted(...parts: (string | null | undefined)[]): string {
  return [...new Set(parts)].filter(Boolean).join(' · ');
}
