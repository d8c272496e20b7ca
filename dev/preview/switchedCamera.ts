import type { BrowserFiles } from './browserFiles';
import { readSwitch } from './switches';
import { camera } from '../../app/src/services/camera';
import { shrinkPicture } from '../../app/src/services/shrinkPicture';
import type { Services } from '../../app/src/types/services';
import { drawnPhoto } from '../stand-ins/drawnPhotos';

const SENSOR_PX = 4000;

/** The camera draws its pictures, and the gallery is the browser's file dialog. */
export function switchedCamera(files: BrowserFiles): Pick<Services, 'camera' | 'shrinkPicture'> {
  let takenCount = 0;

  return {
    camera: {
      takePicture() {
        if (readSwitch('camera') === 'denied') return Promise.resolve('denied');

        const drawing = new Blob([drawnPhoto(takenCount++, SENSOR_PX)], { type: 'image/svg+xml' });

        return Promise.resolve([{ uri: files.writeTemporary(drawing), exif: {} }]);
      },
      pickPictures: camera.pickPictures,
      recoverPictures: () => Promise.resolve([]),
    },

    async shrinkPicture(uri, size) {
      if (readSwitch('storage') === 'full') throw new Error('The storage is switched to full.');

      const shrunk = await fetch(await shrinkPicture(uri, size));

      return files.writeTemporary(await shrunk.blob());
    },
  };
}
