import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { settle, tap, type } from './user';

const QUESTION_HEIGHT = 180;

export async function startLmra(activity = 'Tower and nacelle'): Promise<void> {
  await tap(/^(Start|New) LMRA/);
  await tap(activity, 'radio');
  await type('Name 1', 'Jana Brandt');
  await type('Name 2', 'Murat Yilmaz');
}

export async function answerQuestion(number: number, name: 'Yes' | 'No'): Promise<void> {
  await fireEvent.press(
    within(screen.getByLabelText(`Question ${number}`)).getByRole('radio', { name }),
    { nativeEvent: { pageY: number * QUESTION_HEIGHT } },
  );
}

/** The answers share one `act`, so that the form renders once and not sixteen times. */
export async function answerYes(count = 16): Promise<void> {
  await act(async () => {
    for (let number = 1; number <= count; number++) await answerQuestion(number, 'Yes');
  });
  await settle();
}

export function confirmLmra(): Promise<void> {
  return tap(/We have gone through this/, 'checkbox');
}

export async function confirmAndSubmit(): Promise<void> {
  await confirmLmra();
  await tap(/^Submit and lock/);
}
