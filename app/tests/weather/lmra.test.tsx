import { screen } from '@testing-library/react-native';

import { listLmras } from '../../src/storage/work/lmras';
import { palettes } from '../../src/theme/palettes';
import { aJob } from '../fixtures/job';
import { anLmra, aReading } from '../fixtures/lmra';
import { minutesLater } from '../fixtures/weather';
import { answerQuestion, answerYes, confirmAndSubmit, confirmLmra, startLmra } from '../phone/crew';
import { tap, tapTwice, type, waitMinutes } from '../phone/user';
import { aPhoneWithJob, goToJob, openJob } from '../phone/work';

describe('an LMRA with one No', () => {
  async function submitWithNo(): Promise<void> {
    await openJob();
    await startLmra();
    await answerQuestion(5, 'No');
    await confirmAndSubmit();
  }

  test('is a stop that names the question', async () => {
    await submitWithNo();

    expect(screen.getByTestId('lmra-banner')).toHaveTextContent(
      /Do not start work\..*Question 5 was answered No/,
    );
  });

  test('has a red banner', async () => {
    await submitWithNo();

    expect(screen.getByTestId('lmra-banner')).toHaveStyle({ backgroundColor: palettes.light.stop });
  });

  test('is locked', async () => {
    await submitWithNo();

    expect(screen.getByText('Locked 7 Jan, 06:00')).toBeVisible();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });
});

test('sixteen times Yes in calm weather leaves the decision to the crew', async () => {
  await openJob();
  await startLmra();

  await answerYes();
  await confirmAndSubmit();

  expect(screen.getByTestId('lmra-banner')).toHaveTextContent(
    /No reason to stop found\. The crew decides\./,
  );
});

test('a new LMRA has nothing chosen, whatever the last one said', async () => {
  await openJob({ lmras: [anLmra()] });

  await tap('New LMRA');

  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  expect(screen.getByText('0 of 16 answered')).toBeVisible();
});

test('a new LMRA points to a stop earlier that day', async () => {
  await openJob({ lmras: [anLmra({ reading: aReading('18') })] });

  await tap('New LMRA');

  expect(screen.getByText(/Measured gust 18.0 m\/s is above/)).toBeVisible();
});

test('a new LMRA remembers the names', async () => {
  await openJob({ lmras: [anLmra()] });

  await tap('New LMRA');

  expect(screen.getByLabelText('Name 2')).toHaveDisplayValue('Murat Yilmaz');
});

test('a form with a question left open names it, and cannot be submitted', async () => {
  await openJob();
  await startLmra();

  await answerYes(15);
  await confirmLmra();

  expect(screen.getByRole('button', { name: 'Answer question 16' })).toBeDisabled();
});

test('two names in one field get a question', async () => {
  await openJob();
  await tap('Start LMRA');

  await type('Name 1', 'Jana, Murat');

  expect(screen.getByText(/One person or several/)).toBeVisible();
});

test('a measured gust of 12,9 with a limit of 12 is a stop', async () => {
  await openJob();
  await startLmra();
  await answerYes();

  await tap('Enter a measured gust');
  await type('Measured gust', '12,9');
  await tap('Control room', 'radio');
  await confirmAndSubmit();

  expect(screen.getByTestId('lmra-banner')).toHaveTextContent(
    /Do not start work.*12.9 m\/s is above the limit of 12 m\/s/,
  );
});

test('an ambiguous gust is answered with both readings', async () => {
  await openJob();
  await startLmra();
  await tap('Enter a measured gust');

  await type('Measured gust', '1.250');

  expect(screen.getByText(/Do you mean 1.25 or 1250/)).toBeVisible();
});

describe('with no signal and no weather', () => {
  async function startOffline(): Promise<void> {
    const phone = await aPhoneWithJob();
    phone.server.signal = 'none';
    await phone.openApp();
    await goToJob();
    await startLmra();
  }

  test('the form shows the coming stop', async () => {
    await startOffline();

    expect(screen.getByText('Stop: The current gust is not known')).toBeVisible();
  });

  test('a reading from the turbine clears the wind', async () => {
    await startOffline();

    await type('Measured gust', '8');
    await tap('Turbine', 'radio');
    await answerYes();
    await confirmAndSubmit();

    expect(screen.getByTestId('lmra-banner')).toHaveTextContent(/No reason to stop found/);
  });
});

test('the limit of an activity in Settings holds in its LMRA', async () => {
  await openJob();
  await tap('Back');
  await tap('Settings');
  await type('Rope or platform', '8');
  await tap('Back');
  await goToJob();

  await startLmra('Rope or platform');

  expect(screen.getByText('Stop: Forecast gust 9.4 m/s is above the limit of 8 m/s')).toBeVisible();
});

test('the form says from when the gust is above the limit', async () => {
  const phone = await aPhoneWithJob();
  phone.server.weather = { inHour: { 11: { gustHubMs: 14 } } };
  await phone.openApp();
  await goToJob();

  await startLmra();

  expect(screen.getByText('Above the limit from 11:00')).toBeVisible();
});

test('a go that turns into a stop at the moment of submitting is not locked', async () => {
  const phone = await openJob();
  await phone.setSignal('none');
  await waitMinutes(25);
  await startLmra();
  await answerYes();
  await confirmLmra();

  jest.setSystemTime(minutesLater(31));
  await tap('Submit and lock');

  expect(phone.dialogs.shown).toEqual([expect.stringContaining('Nothing was locked')]);
  expect(screen.getByRole('button', { name: 'Submit and lock as stop' })).toBeVisible();
});

test('a double tap locks one record', async () => {
  const phone = await openJob();
  await startLmra();
  await answerQuestion(1, 'No');
  await confirmLmra();

  await tapTwice('Submit and lock as stop');

  expect(await listLmras(phone.databases.workDb, aJob().id)).toHaveLength(1);
});

test('a go from yesterday shows as past', async () => {
  await openJob({ lmras: [anLmra()] });

  await waitMinutes(24 * 60);

  expect(screen.getByRole('button', { name: /Past LMRA.*7 Jan 2027, 06:00/ })).toBeVisible();
});
