import { z } from 'zod';

import { idSchema, timeSchema } from './stored';

export const reportSchema = z.object({
  id: idSchema,
  jobId: idSchema,
  /** The path is relative to the documents folder, and ends in the name that the recipient sees. */
  filePath: z.string().regex(/^reports\/[\w-]+\.pdf$/),
  sizeBytes: z.int(),
  createdAt: timeSchema,
});
export type PdfReport = z.infer<typeof reportSchema>;

export const logoSchema = z.object({ dataUrl: z.string().startsWith('data:image/png;base64,') });

/** Each font is a TrueType file in base64. */
export interface ReportFonts {
  regular: string;
  semibold: string;
}

export interface Printer {
  readFonts: () => Promise<ReportFonts>;
  /** Prints on A4, and returns the URI of a temporary PDF. */
  print: (html: string) => Promise<string>;
}

/** The sender is the company and technician that a report is from. */
export interface Sender {
  company: string;
  companyContact: string;
  technician: string;
}
