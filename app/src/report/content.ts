import type { Wording } from '../i18n/createLocale';
import type { WholeJob } from '../types/job';
import type { Photo } from '../types/photo';
import type { ReportFonts, Sender } from '../types/report';

/** What all reports of one user have in common. */
export interface Stationery extends Wording {
  sender: Sender;
  /** A data URL. */
  logo: string | null;
  fonts: ReportFonts;
  createdAt: string;
}

export interface PrintedPhoto extends Photo {
  /** The web view that prints cannot load a file on iOS. This is empty if the file is lost. */
  jpegBase64: string;
}

export interface ReportContent extends Stationery, WholeJob {
  photos: PrintedPhoto[];
}
