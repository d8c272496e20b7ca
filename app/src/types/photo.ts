import type { Position } from '@turmlog/contract';

export const FINDINGS = ['minor', 'major'] as const;
export type Finding = (typeof FINDINGS)[number];

export interface Photo {
  id: string;
  jobId: string;
  /** Relative to the documents folder, which iOS moves on an update. */
  filePath: string;
  caption: string;
  finding: Finding | null;
  /** Null when the picture does not tell. */
  takenAt: string | null;
  addedAt: string;
  lat: number | null;
  lon: number | null;
}

export type PhotoChange = Partial<Pick<Photo, 'caption' | 'finding' | 'lat' | 'lon'>>;

/** A full-size picture on its way to becoming a photo. */
export interface IncomingPicture extends Pick<Photo, 'takenAt'> {
  uri: string;
  position: Position | null;
}
