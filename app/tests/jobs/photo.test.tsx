import { screen } from '@testing-library/react-native';

import { aFix } from '../fixtures/turbine';
import { tap, type } from '../phone/user';
import { goToJob, openJob } from '../phone/work';

test('a photo from the camera has the phone’s position', async () => {
  const phone = await openJob();
  phone.location.position = aFix();

  await tap('Camera');
  await tap('Photo 1');

  expect(screen.getByText(/53.90900° N/)).toBeVisible();
});

test('a rough position of the phone goes on no photo', async () => {
  const phone = await openJob();
  phone.location.position = aFix({ accuracyM: 2000 });

  await tap('Camera');
  await tap('Photo 1');

  expect(screen.queryByText(/° N/)).toBeNull();
});

test('a photo is saved without a position when none ever arrives', async () => {
  const phone = await openJob();
  phone.location.position = 'silent';

  await tap('Camera');
  await tap('Photo 1');

  expect(screen.getByText('Taken Thu, 7 Jan 2027, 06:00')).toBeVisible();
  expect(screen.queryByText(/° N/)).toBeNull();
});

test('a photo from the gallery does not get the position that the phone has now', async () => {
  const phone = await openJob();
  phone.location.position = aFix();

  await tap('Gallery');
  await tap('Photo 1');

  expect(screen.queryByText(/° N/)).toBeNull();
});

test.each([
  [
    'Taken Tue, 5 Jan 2027, 09:30',
    { DateTimeOriginal: '2027:01:05 09:30:00', OffsetTimeOriginal: '+01:00' },
  ],
  ['Added Thu, 7 Jan 2027, 06:00', {}],
])('a photo says "%s" when its EXIF is %j', async (text, exif) => {
  const phone = await openJob();
  phone.camera.gallery = [exif];

  await tap('Gallery');
  await tap('Photo 1');

  expect(screen.getByText(text)).toBeVisible();
});

test('a caption is saved', async () => {
  const phone = await openJob({ photos: [{}] });
  await tap('Photo 1');

  await type('Caption', 'Rust on bolt 41');
  await phone.restartApp();
  await goToJob();

  expect(screen.getByRole('button', { name: 'Photo 1 · Rust on bolt 41' })).toBeVisible();
});

test('a caption that is too long says by how much', async () => {
  await openJob({ photos: [{}] });
  await tap('Photo 1');

  await type('Caption', 'x'.repeat(212));

  expect(screen.getByText(/This has 12 too many/)).toBeVisible();
});

test('a caption that is too long is not cut without a yes', async () => {
  const phone = await openJob({ photos: [{}] });
  await tap('Photo 1');
  await type('Caption', 'x'.repeat(212));
  phone.dialogs.userConfirms = false;

  await tap('Done');

  expect(screen.getByDisplayValue('x'.repeat(212))).toBeVisible();
});

test('the next photo shows its own caption', async () => {
  await openJob({ photos: [{}, { caption: 'Flange' }] });
  await tap('Photo 1');
  await type('Caption', 'Door');

  await tap('Next photo');

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Flange');
});

test('deleting a photo removes its file and no other', async () => {
  const phone = await openJob({ photos: [{ id: 'door' }, { id: 'flange' }] });
  await tap('Photo 1');

  await tap('Delete photo');

  expect(phone.files.savedPaths).toEqual(['photos/flange.jpg']);
});

test('a photo is shown from where iOS has moved the documents to', async () => {
  const phone = await openJob({ photos: [{ id: 'door', caption: 'Door' }] });

  phone.files.moveDocuments();
  await phone.restartApp();
  await goToJob();
  await tap(/^Photo 1/);

  expect(screen.getByLabelText('Door')).toHaveProp('source', [
    { uri: 'file:///moved-documents/photos/door.jpg' },
  ]);
});
