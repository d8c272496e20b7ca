import type { MemoryFiles } from '../../../dev/stand-ins/MemoryFiles';
import type { Printer, ReportFonts } from '../../src/types/report';

/** Its PDF is the HTML itself. Real ones are printed in e2e/report. */
export class TestPrinter implements Printer {
  /** A document that holds this text cannot be printed. */
  failsOn: string | null = null;
  takesMs = 0;

  constructor(private readonly files: MemoryFiles) {}

  readFonts = (): Promise<ReportFonts> => Promise.resolve({ regular: '', semibold: '' });

  print = async (markup: string): Promise<string> => {
    await new Promise((resolve) => setTimeout(resolve, this.takesMs));
    if (this.failsOn !== null && markup.includes(this.failsOn))
      throw new Error('The print failed.');

    return this.files.writeTemporary(markup);
  };
}
