import type { Wording } from '../i18n/createLocale';
import type { WholeJob } from '../types/job';
import type { Photo } from '../types/photo';
import type { ReportFonts, Sender } from '../types/report';

/** All reports of one user share these values. */
export interface Stationery extends Wording {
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

export interface ReportContent extends Stationery, WholeJob {
  photos: PrintedPhoto[];
}
