import { z } from 'zod';

const cursorSchema = z.object({
  /** The dataset that is being downloaded. */
  version: z.uuid(),
  /** What the phone has already. Null in a full download. */
  sinceRevision: z.int32().nullable(),
  total: z.int().nonnegative(),
  /** The last row that was sent. Null before the first page. */
  after: z.object({ place: z.number(), id: z.string().regex(/^[^\0]+$/) }).nullable(),
});

/** How far a download has come. The phone carries it, so any process can serve the next page. */
export type TurbineCursor = z.infer<typeof cursorSchema>;

export function encodeCursor(cursor: TurbineCursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Null for text that is no cursor. */
export function decodeCursor(text: string): TurbineCursor | null {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return null;
  }
}
