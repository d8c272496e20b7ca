import { z } from 'zod';

const wordingSchema = z.object({
  headline: z.string().nullable(),
  description: z.string().nullable(),
  instruction: z.string().nullable(),
});

const warningSchema = z.object({
  id: z.string(),
  source: z.string().describe('Who issued it'),
  thunderstorm: z.boolean(),
  onset: z.iso.datetime().nullable().describe('May lie ahead'),
  expires: z.iso.datetime().nullable(),
  de: wordingSchema,
  en: wordingSchema,
});
export type Warning = z.infer<typeof warningSchema>;

export const warningsSchema = z.object({
  status: z.enum(['checked', 'notCovered', 'unavailable']),
  checkedAt: z.iso.datetime().nullable().describe('The last check that succeeded'),
  items: z.array(warningSchema).describe('What that check found'),
});
export type Warnings = z.infer<typeof warningsSchema>;
