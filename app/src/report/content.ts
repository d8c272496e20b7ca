import type { Localizer } from '../i18n/createLocalizer';
import type { JobWithRecords } from '../types/job';
import type { Photo } from '../types/photo';
import type { ReportFonts, Sender } from '../types/report';

/** All reports of one user share these values. */
export interface ReportContext extends Localizer {
  sender: Sender;
  /** The logo is a data URL. */
  logo: string | null;
  fonts: ReportFonts;
  createdAt: string;
}

export interface PrintedPhoto extends Photo {
  /**
   * The photo is embedded, because iOS cannot load a file while printing. A lost file gives an
   * empty text.
   */
  jpegBase64: string;
}

export interface ReportContent extends ReportContext, JobWithRecords {
  photos: PrintedPhoto[];
}
