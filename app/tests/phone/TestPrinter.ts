import type { MemoryFiles } from '../../../dev/stand-ins/MemoryFiles';
import type { Printer, ReportFonts } from '../../src/types/report';

/**
 * This printer writes the HTML itself in place of a PDF. The tests in e2e/report print real ones.
 */
export class TestPrinter implements Printer {
  /** Printing fails for a document that contains this text. */
  failsOn: string | null = null;
  delayMillis = 0;

  constructor(private readonly files: MemoryFiles) {}

  readFonts = (): Promise<ReportFonts> => Promise.resolve({ regular: '', semibold: '' });

  print = async (markup: string): Promise<string> => {
    await new Promise((resolve) => setTimeout(resolve, this.delayMillis));
    if (this.failsOn !== null && markup.includes(this.failsOn))
      throw new Error('The print failed.');

    return this.files.writeTemporary(markup);
  };
}
