import { pointInBox } from './strokes';

test('a touch has the same place in the box on a narrow and on a wide pad', () => {
  expect(pointInBox({ x: 150, y: 60 }, 300)).toEqual([300, 120]);
  expect(pointInBox({ x: 400, y: 160 }, 800)).toEqual([300, 120]);
});

test('a finger that leaves the pad draws along its edge', () => {
  expect(pointInBox({ x: -20, y: 500 }, 300)).toEqual([0, 240]);
});

test('a point has whole numbers, as a saved signature requires', () => {
  expect(pointInBox({ x: 10.3, y: 20.1 }, 328)).toEqual([19, 37]);
});
