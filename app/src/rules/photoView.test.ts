import { movedBy, nextZoomStep, sizeInUnits, spotAt, WHOLE_PHOTO, zoomedBy } from './photoView';

const frame = { width: 360, height: 300 };
const WIDE = { frame, photo: sizeInUnits({ width: 1600, height: 1200 }) };
const UPRIGHT = { frame, photo: sizeInUnits({ width: 600, height: 800 }) };
const FINGERS = { x: 220, y: 110 };

test.each([
  ['a wide', WIDE],
  ['an upright', UPRIGHT],
])('a pinch keeps the spot of %s photo under the fingers', (_name, layout) => {
  const before = spotAt(FINGERS, WHOLE_PHOTO, layout);

  const after = spotAt(FINGERS, zoomedBy(WHOLE_PHOTO, 4, FINGERS, layout), layout);

  expect(after.x).toBeCloseTo(before.x);
  expect(after.y).toBeCloseTo(before.y);
});

test('a photo cannot be dragged beyond its corner', () => {
  const view = movedBy({ ...WHOLE_PHOTO, zoom: 2 }, { x: -5000, y: -5000 }, WIDE);

  expect(view.centre.x).toBeCloseTo(500, 0);
  expect(view.centre.y).toBeCloseTo(333, 0);
});

test('pinching in ends at the whole photo in the middle', () => {
  const { centre, zoom } = zoomedBy({ centre: { x: 400, y: 300 }, zoom: 3 }, 0.1, FINGERS, WIDE);

  expect([Math.hypot(centre.x, centre.y), zoom]).toEqual([0, 1]);
});

test('a finger beside an upright photo draws on its edge', () => {
  expect(spotAt({ x: 5, y: 150 }, WHOLE_PHOTO, UPRIGHT)).toEqual({ x: -750, y: 0 });
});

test('the step after the largest shows the whole photo', () => {
  expect(nextZoomStep({ centre: { x: 400, y: 300 }, zoom: 6 })).toEqual(WHOLE_PHOTO);
});
