import type { MemoryFiles } from '../../../dev/stand-ins/MemoryFiles';
import type { Camera, Exif, Picture } from '../../src/types/camera';

/** Its pictures are short texts, which can be found again wherever they end up. */
export class TestCamera implements Camera {
  state: 'works' | 'denied' | 'cancelled' | 'staysOpen' = 'works';
  /** The EXIF of each picture that the user picks in the gallery. */
  gallery: Exif[] = [{}];
  /** Android hands the last picture over when the app starts again. */
  hasPictureToRecover = false;
  private pictureCount = 0;

  constructor(private readonly files: MemoryFiles) {}

  takePicture = (): Promise<Picture[] | 'denied'> => {
    if (this.state === 'staysOpen') return new Promise(() => undefined);
    if (this.state === 'denied') return Promise.resolve('denied');

    return this.pictures(this.state === 'cancelled' ? [] : [{}]);
  };

  pickPictures = (): Promise<Picture[]> => this.pictures(this.gallery);

  recoverPictures = (): Promise<Picture[]> => this.pictures(this.hasPictureToRecover ? [{}] : []);

  private pictures(exifs: Exif[]): Promise<Picture[]> {
    return Promise.try(() =>
      exifs.map((exif) => ({
        uri: this.files.writeTemporary(`picture ${++this.pictureCount}`),
        exif,
      })),
    );
  }
}
