import { Alert } from 'react-native';

import { dialogs } from './dialogs';

function answerAfter(millis: number, label: string): Promise<boolean> {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => {
    jest.advanceTimersByTime(millis);
    buttons?.find(({ text }) => text === label)?.onPress?.();
  });

  return dialogs.confirm({
    title: 'Delete this photo?',
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
  });
}

test('Delete confirms a question that has been read', async () => {
  expect(await answerAfter(1500, 'Delete')).toBe(true);
});

test('Cancel declines a question', async () => {
  expect(await answerAfter(1500, 'Cancel')).toBe(false);
});

test('the second tap of a double tap confirms nothing', async () => {
  expect(await answerAfter(200, 'Delete')).toBe(false);
});
