import { addDays } from 'date-fns/addDays';

import { isBackupDue, recordBackup } from './lastBackup';
import { makeBackup } from './makeBackup';
import { aFullStore, TASK_CONTROL } from '../../tests/fixtures/backup';
import { memoryPreferences } from '../../tests/phone/memoryPreferences';
import { readSettings } from '../rules/settings';

test('a backup that could not read a file is due again after a week', async () => {
  const phone = { ...(await aFullStore()), preferences: memoryPreferences() };
  jest.spyOn(phone.files, 'readBytes').mockRejectedValueOnce(new Error('I/O error'));

  await recordBackup(phone, await makeBackup(phone, readSettings(), TASK_CONTROL));

  expect(await isBackupDue({ ...phone, now: () => addDays(phone.now(), 8) })).toBe(true);
});
