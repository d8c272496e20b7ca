import { isDoubleTap, type Tap } from './doubleTap';

const first: Tap = { x: 100, y: 600, atMillis: 1000 };
const second: Tap = { x: 115, y: 580, atMillis: 1300 };

test('a quick second tap a little beside the first makes a double tap', () => {
  expect(isDoubleTap(first, second)).toBe(true);
});

test('a tap on the same spot after half a second is a new one', () => {
  expect(isDoubleTap(first, { ...first, atMillis: 1500 })).toBe(false);
});

test('a quick tap on the middle of the next target is a new one', () => {
  expect(isDoubleTap(first, { ...second, x: 100, y: 648 })).toBe(false);
});

test('quick taps on one repeatable target are not a double tap', () => {
  expect(isDoubleTap({ ...first, repeatKey: 'Zoom in' }, { ...second, repeatKey: 'Zoom in' })).toBe(
    false,
  );
});

test('a double tap does not carry over from one repeatable target to another', () => {
  expect(isDoubleTap({ ...first, repeatKey: 'Previous' }, { ...second, repeatKey: 'Next' })).toBe(
    true,
  );
});
