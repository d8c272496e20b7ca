import { fireEvent, screen } from '@testing-library/react-native';

import { tap, type } from '../phone/user';
import { failWrites, goToJob, openJob } from '../phone/work';

async function startPart(name: string): Promise<void> {
  await tap(/^Parts/);
  await tap('Add part');
  await type('Name', name);
}

test('a part outlives an app that is killed right after the last letter', async () => {
  const phone = await openJob();
  await startPart('Oil');

  await fireEvent.changeText(screen.getByLabelText('Name'), 'Oil fil');
  await phone.restartApp();
  await goToJob();
  await tap('Parts · 1 item');

  expect(screen.getByText('Oil fil')).toBeVisible();
});

test('the list shows all that was entered', async () => {
  await openJob();
  await startPart('Sensor');
  await tap('One more');
  await type('Article number', '310-0458');
  await tap('Old and new serial number');
  await type('Old serial number', 'D-77');
  await type('New serial number', 'D-90');

  await tap('Done');

  expect(
    screen.getByRole('button', { name: '2 pcs Sensor · 310-0458 · Old D-77 · New D-90' }),
  ).toBeVisible();
});

test('an earlier part fills in its name, unit and number, but not its quantity', async () => {
  await openJob();
  await startPart('Getriebeöl');
  await type('Quantity', '5');
  await tap('litre', 'radio');
  await type('Article number', '520-0320');
  await tap(/^Next/);

  await type('Name', 'oel');
  await tap('Getriebeöl · 520-0320 · litre');
  await tap('Done');

  expect(screen.getByRole('button', { name: '1 litre Getriebeöl · 520-0320' })).toBeVisible();
});

test('a part whose name is erased again leaves nothing', async () => {
  await openJob();
  await startPart('x');

  await type('Name', '');
  await tap('Done');

  expect(screen.getByText('No parts entered')).toBeVisible();
});

test('Done stays on the form while the quantity is ambiguous', async () => {
  await openJob();
  await startPart('Cable');
  await type('Quantity', '1.500');

  await tap('Done');

  expect(screen.getByText('Do you mean 1.5 or 1500?')).toBeVisible();
});

test('a serial number alone asks for a name', async () => {
  await openJob();
  await startPart('');
  await tap('Old and new serial number');
  await type('Old serial number', 'D-77');

  await tap('Done');

  expect(screen.getByText('Enter a name or an article number.')).toBeVisible();
});

test('leaving with a bad quantity asks first', async () => {
  const phone = await openJob();
  await startPart('Cable');
  await type('Quantity', '0');

  await tap('Back');

  expect(phone.dialogs.shown).toEqual(['Discard your changes? They have not been saved.']);
});

test('a part with a bad quantity is deleted after a single question', async () => {
  const phone = await openJob();
  await startPart('Cable');
  await type('Quantity', '0');

  await tap('Delete part');

  expect(phone.dialogs.shown).toEqual(['Delete this part? This cannot be undone.']);
  expect(screen.getByText('No parts entered')).toBeVisible();
});

test('a part that a full disk refused is saved by Retry', async () => {
  const phone = await openJob();
  await startPart('Oil');
  const freeSpace = failWrites(phone);
  await type('Name', 'Oil filter');

  freeSpace();
  await tap('Retry');
  await tap('Back');

  expect(screen.getByText('Oil filter')).toBeVisible();
});
