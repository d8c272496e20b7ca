export interface PdfReport {
  id: string;
  jobId: string;
  /** Relative to the documents folder. It ends in the name that the recipient sees. */
  filePath: string;
  sizeBytes: number;
  createdAt: string;
}

/** TrueType files in base64. */
export interface ReportFonts {
  regular: string;
  semibold: string;
}

export interface Printer {
  readFonts: () => Promise<ReportFonts>;
  /** Prints on A4, and gives the URI of a temporary PDF. */
  print: (html: string) => Promise<string>;
}

/** Who a report is from. */
export interface Sender {
  company: string;
  companyContact: string;
  technician: string;
}
