import {
  aFullStore,
  anEmptyStore,
  backUp,
  everythingIn,
  restore,
  type Store,
} from '../../tests/fixtures/backup';
import type { Progress } from '../types/taskControl';

const PHOTO = 'photos/first.jpg';

const contentOf = ({ files }: Store, path: string) => String(files.read(files.uriOf(path)));

let oldPhone: Store;
let zip: Buffer;

beforeEach(async () => {
  oldPhone = await aFullStore();
  zip = await backUp(oldPhone);
});

describe('a PDF without a row, under the name of one in the backup', () => {
  async function aPhoneWithStrayPdf(content: string): Promise<Store> {
    const phone = await anEmptyStore();
    for (const path of await oldPhone.files.list('reports'))
      await phone.files.write(path, Buffer.from(content));

    return phone;
  }

  async function pdfsOn(phone: Store): Promise<string[]> {
    return (await phone.files.list('reports')).map((path) => contentOf(phone, path)).sort();
  }

  test('is kept beside the restored one', async () => {
    const phone = await aPhoneWithStrayPdf('the only copy');

    await restore(phone, zip);

    expect(await pdfsOn(phone)).toEqual(['a pdf', 'the only copy']);
  });

  test('gets its row back if it is the same PDF', async () => {
    const phone = await aPhoneWithStrayPdf('a pdf');

    await restore(phone, zip);

    expect(await everythingIn(phone)).toEqual(await everythingIn(oldPhone));
  });

  test.each(['the only copy', 'a pdf'])('still holds "%s" after Cancel', async (content) => {
    const phone = await aPhoneWithStrayPdf(content);
    const cancel = new AbortController();
    const onProgress = ({ done, total }: Progress) => done === total - 1 && cancel.abort();

    await expect(restore(phone, zip, { signal: cancel.signal, onProgress })).rejects.toThrow();

    expect(await pdfsOn(phone)).toEqual([content]);
  });
});

test('a photo that is cut off on the phone is put back', async () => {
  const whole = contentOf(oldPhone, PHOTO);
  await oldPhone.files.write(PHOTO, Buffer.from('f'));

  await restore(oldPhone, zip);

  expect(contentOf(oldPhone, PHOTO)).toBe(whole);
});

test('a photo that was backed up cut off does not replace the whole one', async () => {
  const phone = await aFullStore();
  const whole = contentOf(phone, PHOTO);
  await oldPhone.files.write(PHOTO, Buffer.from('f'));

  await restore(phone, await backUp(oldPhone));

  expect(contentOf(phone, PHOTO)).toBe(whole);
});
