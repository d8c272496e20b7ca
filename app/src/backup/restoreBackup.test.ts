import {
  aFullStore,
  anEmptyStore,
  backUp,
  everythingIn,
  restore,
  type Store,
} from '../../tests/fixtures/backup';
import type { Progress } from '../types/taskControl';

let oldPhone: Store;

beforeEach(async () => {
  oldPhone = await aFullStore();
});

describe('on an empty phone', () => {
  let newPhone: Store;

  beforeEach(async () => {
    newPhone = await anEmptyStore();
  });

  test('a restore gives the same records, and the same bytes in every file', async () => {
    await restore(newPhone, await backUp(oldPhone));

    expect(await everythingIn(newPhone)).toEqual(await everythingIn(oldPhone));
  });

  test('restoring twice makes no duplicates', async () => {
    await restore(newPhone, await backUp(oldPhone));
    await restore(newPhone, await backUp(oldPhone));

    expect(await everythingIn(newPhone)).toEqual(await everythingIn(oldPhone));
  });

  test('a restored LMRA is locked', async () => {
    await restore(newPhone, await backUp(oldPhone));

    await expect(
      newPhone.workDb.transaction((transaction) =>
        transaction.execAsync("UPDATE lmras SET result = 'stop'"),
      ),
    ).rejects.toThrow('cannot be altered');
  });

  test.each<[string, (cancel: AbortController) => void]>([
    ['Cancel', (cancel) => cancel.abort()],
    ['a full disk', () => (newPhone.files.isFull = true)],
  ])('%s halfway changes nothing', async (_event, interrupt) => {
    const before = await everythingIn(newPhone);
    const cancel = new AbortController();
    const onProgress = ({ done }: Progress) => done === 2 && interrupt(cancel);

    await expect(
      restore(newPhone, await backUp(oldPhone), { signal: cancel.signal, onProgress }),
    ).rejects.toThrow();
    expect(await everythingIn(newPhone)).toEqual(before);
  });
});
