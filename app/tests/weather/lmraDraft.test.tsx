import { screen } from '@testing-library/react-native';

import { minutesLater } from '../fixtures/weather';
import { answerQuestion, answerYes, confirmLmra, startLmra } from '../phone/crew';
import { settle, tap, tapFirst, type, waitMinutes } from '../phone/user';
import { aPhoneWithJob, failWrites, goToJob, storeWork } from '../phone/work';

async function startPartialDraft() {
  const phone = await aPhoneWithJob();
  await storeWork(phone, { job: { id: 'other', title: 'Oil sample' } });
  await phone.openApp();
  await goToJob();
  await startLmra();
  await answerYes(9);
  await tapFirst('Add note');
  await type('Note on question 1', 'Door sign is miss');

  return phone;
}

function expectNamesAndNote(): void {
  expect(screen.getByDisplayValue('Murat Yilmaz')).toBeVisible();
  expect(screen.getByDisplayValue('Door sign is miss')).toBeVisible();
}

test('a draft is all there after the app was killed', async () => {
  const phone = await startPartialDraft();

  await phone.restartApp();
  await goToJob();
  await tap('Continue LMRA');

  expect(screen.getByText('9 of 16 answered')).toBeVisible();
  expectNamesAndNote();
});

test('a draft is on no other job', async () => {
  const phone = await startPartialDraft();

  await phone.restartApp();
  await goToJob('Oil sample');
  await tap('Start LMRA');

  expect(screen.getByText('0 of 16 answered')).toBeVisible();
});

test('a draft that is left and opened again has its latest answers', async () => {
  await startPartialDraft();

  await tap('Back');
  await tap('Continue LMRA');

  expect(screen.getByText('9 of 16 answered')).toBeVisible();
});

describe.each([
  ['30 untouched minutes', () => waitMinutes(31)],
  ['a change of activity', () => tap('Hub', 'radio')],
])('after %s', (_what, trigger) => {
  test('the answers are cleared', async () => {
    await startPartialDraft();

    await trigger();

    expect(screen.getByText('0 of 16 answered')).toBeVisible();
  });

  test('the reading and the confirmation are cleared', async () => {
    await startPartialDraft();
    await tap('Enter a measured gust');
    await type('Measured gust', '8');
    await confirmLmra();

    await trigger();

    expect(screen.getByLabelText('Measured gust')).toHaveDisplayValue('');
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  test('names and notes stay', async () => {
    await startPartialDraft();

    await trigger();

    expectNamesAndNote();
  });

  test('a new answer does not bring the old ones back', async () => {
    await startPartialDraft();
    await trigger();

    await answerYes(1);

    expect(screen.getByText('1 of 16 answered')).toBeVisible();
  });
});

test('a lapsed draft says why its answers are gone', async () => {
  await startPartialDraft();

  await waitMinutes(31);

  expect(screen.getByText(/lay untouched for 30 minutes/)).toBeVisible();
});

test('a draft lapses while the app is closed', async () => {
  const phone = await startPartialDraft();

  jest.setSystemTime(minutesLater(45));
  await phone.restartApp();
  await goToJob();
  await tap('Continue LMRA');

  expect(screen.getByText('0 of 16 answered')).toBeVisible();
});

test('a tap that comes before the form has noticed the time does not keep old answers', async () => {
  await startPartialDraft();

  jest.setSystemTime(minutesLater(45));
  await answerQuestion(10, 'Yes');
  await settle();

  expect(screen.getByText('1 of 16 answered')).toBeVisible();
});

test('a second tap on the chosen activity clears nothing', async () => {
  await startPartialDraft();

  await tap('Tower and nacelle', 'radio');

  expect(screen.getByText('9 of 16 answered')).toBeVisible();
});

test('a draft that cannot be saved says so', async () => {
  failWrites(await startPartialDraft());

  await answerYes(1);

  expect(screen.getByText(/could not be saved/)).toBeVisible();
});

test('a draft can be discarded', async () => {
  await startPartialDraft();

  await tap('Discard this LMRA');

  expect(screen.getByRole('button', { name: 'Start LMRA' })).toBeVisible();
});
