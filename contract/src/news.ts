import { z } from 'zod';

export const newsItemSchema = z.object({
  id: z.string(),
  title: z.string().min(1),
  source: z.string(),
  publishedAt: z.iso.datetime().nullable(),
  summary: z.string().nullable(),
  url: z.url({ protocol: /^https?$/ }),
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export const newsSchema = z.array(newsItemSchema).describe('Plain text, newest first');
