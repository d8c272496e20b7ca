import type { BrowserFiles } from './browserFiles';
import { readSwitch } from './switches';
import { pngOnWhite } from '../../app/src/rules/pngOnWhite';
import { camera } from '../../app/src/services/camera';
import { saveResizedCopy } from '../../app/src/services/saveResizedCopy';
import type { Services } from '../../app/src/types/services';
import { drawnPhoto } from '../stand-ins/drawnPhotos';

const SENSOR_PX = 4000;

/** The camera returns drawn photos, and the gallery is the browser's file dialog. */
export function switchedCamera(files: BrowserFiles): Pick<Services, 'camera' | 'resizeImage'> {
  let takenCount = 0;

  async function onWhite(uri: string): Promise<string> {
    const image = await (await fetch(uri)).blob();
    const png = image.type === 'image/png' ? pngOnWhite(await image.arrayBuffer()) : null;

    return png ? files.writeTemporary(new Blob([png], { type: 'image/png' })) : uri;
  }

  return {
    camera: {
      takePhoto() {
        if (readSwitch('camera') === 'denied') return Promise.resolve('denied');

        const drawing = new Blob([drawnPhoto(takenCount++, SENSOR_PX)], { type: 'image/svg+xml' });

        return Promise.resolve([{ uri: files.writeTemporary(drawing), exif: {} }]);
      },
      pickImages: camera.pickImages,
      recoverImages: () => Promise.resolve([]),
    },

    async resizeImage(uri, size) {
      if (readSwitch('storage') === 'full') throw new Error('No space left on device');

      const source = size.format === 'jpeg' ? await onWhite(uri) : uri;
      const resized = await fetch(await saveResizedCopy(source, size));

      return files.writeTemporary(await resized.blob());
    },
  };
}
