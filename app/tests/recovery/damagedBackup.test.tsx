import { screen } from '@testing-library/react-native';

import { aFullStore, backUp } from '../fixtures/backup';
import { aJob } from '../fixtures/job';
import { aPhone, type TestPhone } from '../phone/TestPhone';
import { tap } from '../phone/user';

const PHOTO = 'photos/first.jpg';

let phone: TestPhone;
let intact: Buffer;
let damaged: Buffer;

async function choose(zip: Buffer): Promise<void> {
  phone.files.toPick = zip;
  await tap('Choose a file');
}

beforeEach(async () => {
  const oldPhone = await aFullStore();
  intact = await backUp(oldPhone);
  damaged = Buffer.from(intact);
  const photoAt = intact.indexOf(oldPhone.files.read(oldPhone.files.uriOf(PHOTO)));
  damaged.writeUInt8(intact.readUInt8(photoAt) ^ 1, photoAt);

  phone = await aPhone();
  phone.billing.setStatus('active');
  await phone.openApp();
  await tap('Jobs', 'tab');
  await tap('Settings');
  await tap(/^Restore a backup/);
  await choose(damaged);
});

test('a photo with a flipped bit is named before the restore', () => {
  expect(screen.getByText(/Photo 2 · first \(.*WEA 07/)).toBeVisible();
});

describe('after the restore of a backup with a damaged photo', () => {
  beforeEach(() => tap('Restore'));

  test('its job is there', async () => {
    await tap('Back');
    await tap('Back');

    expect(screen.getByText(aJob().title)).toBeVisible();
  });

  test('only the intact photo has a file', async () => {
    expect(await phone.files.list('photos')).toEqual(['photos/second.jpg']);
  });

  test('the backup is not called complete', () => {
    expect(screen.getByText('All that is intact is restored')).toBeVisible();
  });

  test('it is not called complete when it is chosen again', async () => {
    await choose(damaged);

    expect(screen.getByText('This phone already has all that is intact')).toBeVisible();
  });

  test('an intact copy puts the photo back', async () => {
    await choose(intact);
    await tap('Restore');

    expect(phone.files.savedPaths).toContain(PHOTO);
  });

  test('the job’s report says that a photo is missing', async () => {
    await tap('Back');
    await tap(/^Export all/);

    expect(String(phone.files.read(phone.sharing.shared[0] ?? ''))).toContain(
      'The picture is missing.',
    );
  });
});
