import { fireEvent, screen } from '@testing-library/react-native';

import { startLmra } from './phone/crew';
import { openApp } from './phone/TestPhone';
import { openTurbine, settle, tap, tapQuickly } from './phone/user';
import { openJob } from './phone/work';

test('every quick tap on a stepper counts', async () => {
  await openApp();
  await tap('Settings');

  await tapQuickly('Raise: Wind limit');
  await tap('Raise: Wind limit');

  expect(screen.getByLabelText('Wind limit')).toHaveDisplayValue('14');
});

test('every quick tap on the forecast’s pager turns a day', async () => {
  await openApp();
  await openTurbine();
  await tap('Forecast');
  await tap('Day', 'radio');

  await tapQuickly('Next day');
  await tap('Next day');

  expect(screen.getByRole('heading', { name: /9 Jan/ })).toBeVisible();
});

test('every quick tap moves a job’s date by a day', async () => {
  await openApp();
  await openTurbine();
  await tap('New job');

  await tapQuickly('Previous day');
  await tap('Previous day');

  expect(screen.getByRole('button', { name: /5 Jan/ })).toBeVisible();
});

test('every quick tap on "Next photo" goes on by one', async () => {
  await openJob({ photos: [{ caption: 'Door' }, { caption: 'Flange' }, { caption: 'Bolt' }] });
  await tap(/^Photo 1/);

  await tapQuickly('Next photo');
  await tap('Next photo');

  expect(screen.getByDisplayValue('Bolt')).toBeVisible();
});

test('sixteen quick answers on one spot of the screen all count', async () => {
  await openJob();
  await startLmra();

  for (const yes of screen.getAllByRole('radio', { name: 'Yes' })) await fireEvent.press(yes);
  await settle();

  expect(screen.getByText('16 of 16 answered')).toBeVisible();
});
