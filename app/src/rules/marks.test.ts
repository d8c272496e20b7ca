import { finishMark } from './marks';
import type { Mark } from '../types/mark';

const SPOT = { x: -900, y: 600 };
const WOBBLE: Mark = { shape: 'circle', from: SPOT, to: { x: -860, y: 600 } };

test('a glove that wobbles makes a circle of the usual size', () => {
  expect(finishMark(WOBBLE, 1)).toEqual({ ...WOBBLE, to: { x: -660, y: 600 } });
});

test('an enlarged photo takes a small circle as it was drawn', () => {
  expect(finishMark(WOBBLE, 6)).toEqual(WOBBLE);
});

test('a tap in a corner makes an arrow that points there from inside the photo', () => {
  const arrow = finishMark({ shape: 'arrow', from: SPOT, to: SPOT }, 1);

  expect(arrow).toEqual({ shape: 'arrow', from: { x: -660, y: 360 }, to: SPOT });
});
