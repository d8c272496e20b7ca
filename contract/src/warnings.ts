import { z } from 'zod';

const warningTextsSchema = z.object({
  headline: z.string().nullable(),
  description: z.string().nullable(),
  instruction: z.string().nullable(),
});

const warningSchema = z.object({
  id: z.string(),
  source: z.string().describe('Who issued it'),
  advanceNotice: z.boolean().default(false).describe('It announces a warning, and is not yet one'),
  thunderstorm: z.boolean(),
  minGustMs: z
    .number()
    .nullable()
    .default(null)
    .describe('The least gust at 10 m that it warns of'),
  icing: z.enum(['possible', 'likely']).nullable().default(null),
  onset: z.iso.datetime().nullable().describe('May lie ahead'),
  expires: z.iso.datetime().nullable(),
  de: warningTextsSchema,
  en: warningTextsSchema,
});
export type Warning = z.infer<typeof warningSchema>;

export const warningsSchema = z.object({
  status: z.enum(['checked', 'notCovered', 'unavailable']),
  checkedAt: z.iso.datetime().nullable().describe('The last check that succeeded'),
  items: z.array(warningSchema).describe('What that check found'),
});
export type Warnings = z.infer<typeof warningsSchema>;
