/** Joins the parts with a middle dot, and leaves out empty and repeated ones. */
export function joinDistinct(...parts: (string | null | undefined)[]): string {
  return [...new Set(parts)].filter(Boolean).join(' · ');
}
