import { screen } from '@testing-library/react-native';

import { answerYes, startLmra } from '../phone/crew';
import { tap, type, waitMinutes } from '../phone/user';
import { goToJob, openJob } from '../phone/work';

async function answerThreeQuestions() {
  const phone = await openJob();
  await startLmra('Tower and nacelle');
  await answerYes(3);

  return phone;
}

test('a change of activity asks before it clears answers', async () => {
  const phone = await answerThreeQuestions();

  await tap('Hub', 'radio');

  expect(phone.dialogs.shown).toEqual([
    'Change the activity to “Hub”? Answers, wind figures and the confirmation will be cleared. Names and notes stay.',
  ]);
});

test('Cancel keeps the activity and its answers', async () => {
  const phone = await answerThreeQuestions();
  phone.dialogs.userConfirms = false;

  await tap('Hub', 'radio');

  expect(screen.getByRole('radio', { name: 'Tower and nacelle' })).toBeChecked();
  expect(screen.getByText('3 of 16 answered')).toBeVisible();
});

test('a confirmed change of activity outlives a restart', async () => {
  const phone = await answerThreeQuestions();
  await tap('Hub', 'radio');

  await phone.restartApp();
  await goToJob();
  await tap('Continue LMRA');

  expect(screen.getByRole('radio', { name: 'Hub' })).toBeChecked();
  expect(screen.getByText('0 of 16 answered')).toBeVisible();
});

test('a change of activity asks before it clears a typed wind figure', async () => {
  const phone = await openJob();
  await startLmra('Crane lift');
  await type('Measured gust', '8');

  await tap('Hub', 'radio');

  expect(phone.dialogs.shown).toHaveLength(1);
});

test('with nothing to clear, the activity changes without a question', async () => {
  const phone = await openJob();
  await startLmra();

  await tap('Hub', 'radio');

  expect(screen.getByRole('radio', { name: 'Hub' })).toBeChecked();
  expect(phone.dialogs.shown).toEqual([]);
});

test('expired answers are dropped without a confirmation', async () => {
  const phone = await answerThreeQuestions();
  await waitMinutes(31);

  await tap('Hub', 'radio');

  expect(phone.dialogs.shown).toEqual([]);
});
