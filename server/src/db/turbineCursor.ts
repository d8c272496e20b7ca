import { z } from 'zod';

const cursorSchema = z.object({
  /** A cursor names the version of the dataset that is being downloaded. */
  version: z.uuid(),
  /** The phone already has this revision. It is null in a full download. */
  sinceRevision: z.int32().nullable(),
  total: z.int().nonnegative(),
  /** The next page starts after this row. It is null before the first page. */
  after: z.object({ place: z.number(), id: z.string().regex(/^[^\0]+$/) }).nullable(),
});

/**
 * A cursor marks a download's progress. The phone carries it, so any process can serve the next
 * page.
 */
export type TurbineCursor = z.infer<typeof cursorSchema>;

export function encodeCursor(cursor: TurbineCursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Returns null for text that is not a cursor. */
export function decodeCursor(text: string): TurbineCursor | null {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return null;
  }
}
