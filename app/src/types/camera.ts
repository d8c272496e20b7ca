export type Exif = Record<string, unknown>;

/** A picked image is a temporary file from the camera or the gallery. */
export interface PickedImage {
  uri: string;
  exif: Exif;
}

/** The methods return an empty list when the user cancels. */
export interface Camera {
  takePhoto: () => Promise<PickedImage[] | 'denied'>;
  pickImages: (howMany: 'one' | 'several') => Promise<PickedImage[]>;
  /** Returns the images that the camera or the gallery delivered after Android had killed the app. */
  recoverImages: () => Promise<PickedImage[]>;
}

export interface ImageSize {
  longEdgePx: number;
  format: 'jpeg' | 'png';
  /** The quality ranges from 0 to 1. */
  quality: number;
}

/** Writes an upright copy that is never enlarged, and returns the URI of that temporary file. */
export type ResizeImage = (uri: string, size: ImageSize) => Promise<string>;
