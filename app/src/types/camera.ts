export type Exif = Record<string, unknown>;

/** A temporary copy of a picture from the camera or the gallery. */
export interface Picture {
  uri: string;
  exif: Exif;
}

/** A list is empty when the user cancels. */
export interface Camera {
  takePicture: () => Promise<Picture[] | 'denied'>;
  pickPictures: (howMany: 'one' | 'several') => Promise<Picture[]>;
  /** What the camera or the gallery handed over after Android had killed the app. */
  recoverPictures: () => Promise<Picture[]>;
}

export interface PictureSize {
  longEdgePx: number;
  format: 'jpeg' | 'png';
  /** From 0 to 1. */
  quality: number;
}

/** Writes an upright copy that is never enlarged, and gives the URI of that temporary file. */
export type ShrinkPicture = (uri: string, size: PictureSize) => Promise<string>;
