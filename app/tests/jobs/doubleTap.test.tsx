import { fireEvent, screen } from '@testing-library/react-native';

import { aTurbine } from '../fixtures/turbine';
import { answerQuestion, confirmLmra, startLmra } from '../phone/crew';
import { openApp } from '../phone/TestPhone';
import { openTurbine, search, settle, tap, tapFirst, tapQuickly, type } from '../phone/user';
import { openJob } from '../phone/work';

test('a double tap on Submit leaves the red banner in view', async () => {
  await openJob();
  await startLmra();
  await answerQuestion(1, 'No');
  await confirmLmra();

  await tapQuickly('Submit and lock as stop');
  await tap('New LMRA');

  expect(screen.getByText('Do not start work.')).toBeVisible();
  expect(screen.queryByText('0 of 16 answered')).toBeNull();
});

test('a double tap on "Finish job" does not skip the signatures', async () => {
  await openJob();

  await tapQuickly('Finish job');
  await tap('Finish and create PDF');

  expect(screen.getByRole('button', { name: 'Finish and create PDF' })).toBeVisible();
});

test('a double tap on a cross in the history spares the row that moves up', async () => {
  await openApp([aTurbine(), aTurbine({ id: 'other', name: 'WEA 08' })]);
  for (const name of ['WEA 07', 'WEA 08']) {
    await openTurbine(name);
    await tap('Back');
  }
  await search('');

  await tapQuickly('Remove WEA 08 from history');
  await tap('Remove WEA 07 from history');

  expect(screen.getByRole('button', { name: /^WEA 07/ })).toBeVisible();
});

test('a double tap on a cross in the crew removes one name', async () => {
  await openJob();
  await startLmra();
  await tap('Add a person');
  await tap('Add a person');
  await type('Name 4', 'Ole Hansen');

  await tapQuickly('Remove name 3');
  await tap('Remove name 3');

  expect(screen.getByLabelText('Name 3')).toHaveDisplayValue('Ole Hansen');
});

test('a double tap on the star keeps the favorite', async () => {
  await openApp();
  await openTurbine();

  await tapQuickly('Add to favorites');
  await tap('Remove from favorites');

  expect(screen.getByRole('button', { name: 'Remove from favorites' })).toBeVisible();
});

test('a double tap on a checkbox leaves it checked', async () => {
  await openJob();
  await startLmra();

  await tapQuickly(/We have gone through this/, 'checkbox');
  await confirmLmra();

  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('a double tap on Undo does not reach what lay under it', async () => {
  await openApp();
  await openTurbine();
  await tap('Back');
  await search('');
  await tap('Clear history');

  await tapQuickly('Undo');
  await tap('Remove WEA 07 from history');

  expect(screen.getByRole('button', { name: /^WEA 07/ })).toBeVisible();
});

test('a double tap on Back goes back one screen', async () => {
  await openJob({ photos: [{}] });
  await tap(/^Photo 1/);

  await tapQuickly('Back');
  await tap('Back');

  expect(screen.getByRole('button', { name: 'Finish job' })).toBeVisible();
});

test('a double tap on "Continue LMRA" changes no answer that comes under the finger', async () => {
  await openJob();
  await startLmra();
  await tap('Back');

  await tapQuickly('Continue LMRA');
  await tapFirst('Yes', 'radio');

  expect(screen.getByText('0 of 16 answered')).toBeVisible();
});

test('a double tap on the last "Next photo" does not leave the photos', async () => {
  await openJob({ photos: [{ caption: 'Door' }, { caption: 'Flange' }] });
  await tap(/^Photo 1/);

  await tapQuickly('Next photo');
  await tap('Done');

  expect(screen.getByDisplayValue('Flange')).toBeVisible();
});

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
