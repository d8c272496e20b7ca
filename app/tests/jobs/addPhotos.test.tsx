import { screen } from '@testing-library/react-native';

import type { Exif } from '../../src/types/camera';
import { tap, waitMinutes } from '../phone/user';
import { goToJob, openJob } from '../phone/work';

test('a photo is stored as a JPEG of at most 1600 px', async () => {
  const phone = await openJob();

  await tap('Camera');

  expect(phone.resizeImage.mock.lastCall?.[1]).toMatchObject({
    longEdgePx: 1600,
    format: 'jpeg',
  });
});

test('the full-size photo does not stay behind', async () => {
  const phone = await openJob();

  await tap('Camera');

  expect(phone.files.temporary).toEqual([]);
});

describe('with the camera denied', () => {
  async function tryCamera() {
    const phone = await openJob();
    phone.camera.state = 'denied';
    await tap('Camera');

    return phone;
  }

  test('an explanation appears', async () => {
    await tryCamera();

    expect(screen.getByText(/It needs the camera to photograph your work/)).toBeVisible();
  });

  test('a link opens the system’s settings', async () => {
    const phone = await tryCamera();

    await tap('Open phone settings');

    expect(phone.links.openSystemSettings).toHaveBeenCalled();
  });

  test('the gallery still works', async () => {
    await tryCamera();

    await tap('Gallery');

    expect(screen.getByText('1 of 50')).toBeVisible();
  });
});

test('of five photos picked with 48 in the job, two are added and the user is told', async () => {
  const phone = await openJob({ photos: Array<object>(48).fill({}) });
  phone.camera.gallery = [{}, {}, {}, {}, {}];

  await tap('Gallery');

  expect(screen.getByText('50 of 50')).toBeVisible();
  expect(screen.getByText('3 photos were not added')).toBeVisible();
});

describe('when the disk fills up', () => {
  async function takePhotoOnFullDisk() {
    const phone = await openJob();
    phone.resizeImage.mockRejectedValueOnce(new Error('No space left on device'));
    await tap('Camera');

    return phone;
  }

  test('the error is clear', async () => {
    await takePhotoOnFullDisk();

    expect(screen.getByText('1 photo could not be saved')).toBeVisible();
  });

  test('the photo outlives a restart and an emptied cache, with its time', async () => {
    const phone = await takePhotoOnFullDisk();
    await waitMinutes(90);
    phone.files.moveDocuments();
    await phone.restartApp();
    await goToJob();

    await tap('Retry');
    await tap('Photo 1');

    expect(screen.getByText('Taken Thu, 7 Jan 2027, 06:00')).toBeVisible();
  });

  test('the photo still waits after a Retry that found the job full', async () => {
    const phone = await takePhotoOnFullDisk();
    phone.camera.gallery = Array<Exif>(50).fill({});
    await tap('Gallery');

    await tap('Retry');

    expect(screen.getByText(/It waits here/)).toBeVisible();
  });

  test.each(['Discard', 'Delete job'])('%s removes the photo', async (button) => {
    const phone = await takePhotoOnFullDisk();

    await tap(button);

    expect(phone.files.savedPaths).toEqual([]);
  });

  test('a photo whose row is refused is not half made', async () => {
    const phone = await openJob();
    await phone.databases.workDb.transaction((transaction) =>
      transaction.execAsync(
        `CREATE TRIGGER diskFull BEFORE INSERT ON photos BEGIN SELECT RAISE(ABORT, 'Full'); END`,
      ),
    );

    await tap('Gallery');
    await phone.restartApp();
    await goToJob();

    expect(screen.getByText('0 of 50')).toBeVisible();
    expect(phone.files.savedPaths).toEqual([]);
  });

  test('Retry saves the photo once there is room, even after another was taken', async () => {
    await takePhotoOnFullDisk();
    await tap('Camera');

    await tap('Retry');

    expect(screen.getByText('2 of 50')).toBeVisible();
  });

  test('a camera that cannot write its photo is reported', async () => {
    const phone = await openJob();
    phone.files.isFull = true;

    await tap('Camera');

    expect(screen.getByText(/No photo arrived/)).toBeVisible();
  });
});

test('one damaged photo does not cost the others', async () => {
  const phone = await openJob();
  phone.camera.gallery = [{}, {}, {}];
  phone.resizeImage.mockRejectedValueOnce(new Error('Cannot decode'));

  await tap('Gallery');

  expect(screen.getByText('2 of 50')).toBeVisible();
});

describe('when Android kills the app while the camera is open', () => {
  async function killAppInCamera({ hasPhotoToRecover }: { hasPhotoToRecover: boolean }) {
    const phone = await openJob();
    phone.camera.state = 'staysOpen';
    await tap('Camera');
    phone.camera.hasPhotoToRecover = hasPhotoToRecover;
    await phone.restartApp();

    return phone;
  }

  test('the photo lands in its job', async () => {
    await killAppInCamera({ hasPhotoToRecover: true });

    await goToJob();

    expect(screen.getByText('1 of 50')).toBeVisible();
  });

  test('the user is told once if it is lost', async () => {
    const phone = await killAppInCamera({ hasPhotoToRecover: false });

    await phone.restartApp();

    expect(phone.dialogs.shown).toEqual([expect.stringMatching(/lost.*Flange bolt check/)]);
  });
});

test('a camera that was cancelled is no lost photo at the next start', async () => {
  const phone = await openJob();
  phone.camera.state = 'cancelled';
  await tap('Camera');

  await phone.restartApp();

  expect(phone.dialogs.shown).toEqual([]);
});
