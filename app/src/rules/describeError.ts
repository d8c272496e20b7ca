import { z } from 'zod';

import { isDamage } from './damage';
import { isStorageFull } from './storageFull';

const MAX_STACK_FRAMES = 5;
const MAX_CAUSES = 3;

/** Only these fixed phrases of SQLite, the system and JavaScript are copied out of a message. */
const KNOWN_PHRASE =
  /database is locked|disk I\/O error|constraint failed|no such (table|column|file)|unable to open database|permission denied|out of memory|network error|timeout|is not a function|cannot read propert(y|ies)/i;

/** `STACK_FRAME` captures a frame's function and its line and column, but not the path between them. */
const STACK_FRAME = /^ +at (?:async )?([\w$.<>]+) \(.*:(\d+:\d+)\)$/gm;

const errorSchema = z.object({
  name: z
    .string()
    .regex(/^\w*(Error|Exception)$/)
    .catch('Error'),
  message: z.string(),
  stack: z.string().catch(''),
  code: z
    .string()
    .regex(/^E[A-Z_]+$/)
    .nullable()
    .catch(null),
  status: z.int().nullable().catch(null),
  cause: z.unknown().optional(),
});

/**
 * Describes an error and its causes in one line for the log. The message is left out, because it
 * can quote a user's text, a file name or a URL with a position.
 */
export function describeError(error: unknown, causesLeft = MAX_CAUSES): string {
  const { data } = errorSchema.safeParse(error);
  if (!data) return `Thrown ${typeof error}`;

  const { name, message, stack, code, status, cause } = data;
  const parts = [
    name,
    code,
    status !== null && `HTTP ${status}`,
    isStorageFull(error) && 'storage full',
    isDamage(error) && 'damaged database',
    KNOWN_PHRASE.exec(message)?.[0],
    ...stackFrames(stack, message),
    cause !== undefined && causesLeft > 0 && `caused by ${describeError(cause, causesLeft - 1)}`,
  ];

  return parts.filter(Boolean).join(', ');
}

function stackFrames(stack: string, message: string): string[] {
  // A stack begins with the message, whose lines could look like frames.
  const frames = [...stack.replace(message, '').matchAll(STACK_FRAME)];

  return frames.slice(0, MAX_STACK_FRAMES).map((frame) => `at ${frame.slice(1).join(' ')}`);
}
