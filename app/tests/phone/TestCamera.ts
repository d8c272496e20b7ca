import type { MemoryFiles } from '../../../dev/stand-ins/MemoryFiles';
import type { Camera, Exif, PickedImage } from '../../src/types/camera';

/** The camera's photos are short texts, so that a test can find them in files and PDFs. */
export class TestCamera implements Camera {
  state: 'works' | 'denied' | 'cancelled' | 'staysOpen' = 'works';
  /** The user picks one photo from the gallery for each of these EXIF entries. */
  gallery: Exif[] = [{}];
  /** If this is set, the camera returns its last photo at the next start, as Android does. */
  hasPhotoToRecover = false;
  private photoCount = 0;

  constructor(private readonly files: MemoryFiles) {}

  takePhoto = (): Promise<PickedImage[] | 'denied'> => {
    if (this.state === 'staysOpen') return new Promise(() => undefined);
    if (this.state === 'denied') return Promise.resolve('denied');

    return this.createPhotos(this.state === 'cancelled' ? [] : [{}]);
  };

  pickImages = (): Promise<PickedImage[]> => this.createPhotos(this.gallery);

  recoverImages = (): Promise<PickedImage[]> =>
    this.createPhotos(this.hasPhotoToRecover ? [{}] : []);

  private createPhotos(exifs: Exif[]): Promise<PickedImage[]> {
    return Promise.try(() =>
      exifs.map((exif) => ({
        uri: this.files.writeTemporary(`picture ${++this.photoCount}`),
        exif,
      })),
    );
  }
}
