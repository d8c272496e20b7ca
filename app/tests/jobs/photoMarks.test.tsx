import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ARROW, CIRCLE } from '../fixtures/marks';
import { settle, tap } from '../phone/user';
import { failWrites, goToJob, openJob } from '../phone/work';

const PHOTO = { caption: 'Crack' };

/** Jest neither lays out nor loads an image, so this sends both events. */
async function openPhoto(): Promise<void> {
  await tap(/^Photo 1/);
  const frame = screen.getByTestId('photoFrame');
  const image = screen.getByLabelText(PHOTO.caption);

  await fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 360, height: 300 } } });
  await fireEvent(image, 'load', { nativeEvent: { source: { width: 1600, height: 1200 } } });
}

async function drag(endState: State = State.END): Promise<void> {
  await act(() =>
    fireGestureHandler(getByGestureTestId('draw'), [
      { state: State.BEGAN, x: 100, y: 100 },
      { state: State.ACTIVE, x: 110, y: 110 },
      { state: State.ACTIVE, x: 200, y: 200 },
      { state: endState, x: 200, y: 200 },
    ]),
  );
  await settle();
}

async function tapPhoto(): Promise<void> {
  await act(() => fireGestureHandler(getByGestureTestId('tap'), [{ x: 100, y: 100 }]));
}

test('a mark is saved as the finger lifts', async () => {
  const phone = await openJob({ photos: [PHOTO] });
  await openPhoto();
  await tap('Arrow', 'switch');

  await drag();
  await phone.restartApp();
  await goToJob();
  await openPhoto();

  expect(screen.getByLabelText('1 arrow')).toBeVisible();
});

test('a second tap on a tool puts it away', async () => {
  await openJob({ photos: [PHOTO] });
  await openPhoto();
  await tap('Arrow', 'switch');
  await tap('Arrow', 'switch');

  await drag();

  expect(screen.getByLabelText('No marks')).toBeVisible();
});

test('a drag that the system cancels leaves no mark', async () => {
  await openJob({ photos: [PHOTO] });
  await openPhoto();
  await tap('Circle', 'switch');

  await drag(State.CANCELLED);

  expect(screen.getByLabelText('No marks')).toBeVisible();
});

test('a double tap with a tool makes one mark', async () => {
  await openJob({ photos: [PHOTO] });
  await openPhoto();
  await tap('Circle', 'switch');

  await tapPhoto();
  await tapPhoto();
  await settle();

  expect(screen.getByLabelText('1 circle')).toBeVisible();
});

test('Undo removes only the latest mark', async () => {
  await openJob({ photos: [{ ...PHOTO, marks: [ARROW, CIRCLE] }] });
  await openPhoto();

  await tap('Undo');

  expect(screen.getByLabelText('1 arrow')).toBeVisible();
});

test('a mark that cannot be saved says so, and does not stay on the photo', async () => {
  const phone = await openJob({ photos: [PHOTO] });
  await openPhoto();
  await tap('Arrow', 'switch');
  failWrites(phone);

  await drag();

  expect(screen.getByText(/storage is full/)).toBeVisible();
  expect(screen.getByLabelText('No marks')).toBeVisible();
});
