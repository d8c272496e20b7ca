export type Exif = Record<string, unknown>;

/** A picked image is a temporary file from the camera or the gallery. */
export interface Picture {
  uri: string;
  exif: Exif;
}

/** The methods return an empty list when the user cancels. */
export interface Camera {
  takePicture: () => Promise<Picture[] | 'denied'>;
  pickPictures: (howMany: 'one' | 'several') => Promise<Picture[]>;
  /** Returns the images that the camera or the gallery delivered after Android had killed the app. */
  recoverPictures: () => Promise<Picture[]>;
}

export interface PictureSize {
  longEdgePx: number;
  format: 'jpeg' | 'png';
  /** The quality ranges from 0 to 1. */
  quality: number;
}

/** Writes an upright copy that is never enlarged, and returns the URI of that temporary file. */
export type ShrinkPicture = (uri: string, size: PictureSize) => Promise<string>;
